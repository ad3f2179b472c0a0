import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { radius, spacing } from '@/constants/layout';
import { resultColors, WHITE } from '@/constants/palette';
import { useTranslator } from '@/context/translator';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

import { ResultText } from './ResultText';

type Placeholder = 'photoLoading' | 'photoFailed' | 'noPhoto';

const PLACEHOLDER_ICONS: Record<Placeholder, IconName> = {
  photoLoading: 'account-outline',
  photoFailed: 'image-off-outline',
  noPhoto: 'card-account-details-outline',
};

/** Takes the height that the text leaves. The image is only ever in memory, while this is mounted. */
export function AttendeePhoto({ photoUrl }: { photoUrl: string | null }): ReactElement {
  const { t } = useTranslator();
  const { isCompact } = useLayoutSize();
  const [placeholder, setPlaceholder] = useState<Placeholder | null>(
    photoUrl ? 'photoLoading' : 'noPhoto',
  );
  const color = resultColors.photoPlaceholder.text;

  return (
    <View style={styles.space}>
      {placeholder && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          {!isCompact && <Icon name={PLACEHOLDER_ICONS[placeholder]} color={color} size={64} />}
          <ResultText color={color} maxScale={1}>
            {t(`result.${placeholder}`)}
          </ResultText>
        </View>
      )}
      {photoUrl && (
        <View style={[styles.frame, placeholder && styles.hidden]}>
          <Image
            accessible
            accessibilityLabel={t('result.photo')}
            source={{ uri: photoUrl }}
            cachePolicy="none"
            priority="high"
            contentFit="cover"
            onLoad={() => setPlaceholder(null)}
            onError={() => setPlaceholder('photoFailed')}
            style={styles.photo}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 336, maxHeight: 378 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.largePanel,
    backgroundColor: resultColors.photoPlaceholder.background,
    overflow: 'hidden',
  },
  frame: {
    alignSelf: 'center',
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 8 / 9,
    borderWidth: 4,
    borderColor: WHITE,
    borderRadius: radius.largePanel,
    backgroundColor: WHITE,
    overflow: 'hidden',
  },
  hidden: { opacity: 0 },
  photo: { flex: 1 },
});
