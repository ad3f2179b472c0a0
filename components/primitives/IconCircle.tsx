import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/layout';
import type { ColorPair } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  size?: number;
  colorPair?: ColorPair;
}

export function IconCircle({ name, size = 40, colorPair }: IconCircleProps): ReactElement {
  const { colors } = useColorTheme();
  const backgroundColor = colorPair?.background ?? colors.surfaceMuted;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={name}
        size={Math.round(size * 0.54)}
        color={colorPair?.text ?? colors.accentText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
