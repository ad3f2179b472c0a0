import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '@/constants/layout';
import { cameraColors, WHITE } from '@/constants/palette';

const MAX_SIZE = 260;
const CORNER_BRACKETS_PATH = [
  'M1 18V11A10 10 0 0 1 11 1H18',
  'M82 1H89A10 10 0 0 1 99 11V18',
  'M99 82V89A10 10 0 0 1 89 99H82',
  'M18 99H11A10 10 0 0 1 1 89V82',
].join('');

/** Corner brackets, as large as the free space allows. They turn yellow on a read. */
export function Viewfinder({ isReading }: { isReading: boolean }): ReactElement {
  return (
    <View style={styles.space}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNER_BRACKETS_PATH}
            fill="none"
            stroke={isReading ? cameraColors.highlight : WHITE}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs, pointerEvents: 'none' },
  frame: { flex: 1, maxHeight: MAX_SIZE },
});
