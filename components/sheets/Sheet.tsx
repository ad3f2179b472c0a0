import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';

const MAX_HEIGHT_FRACTION = 0.88;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Opens when mounted. It is drawn in the app's window, since a modal escapes capture protection. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { colors } = useColorTheme();
  const windowHeight = useWindowDimensions().height - useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  useAndroidBack(onClose);
  useAnnouncement(title);

  return (
    <BottomSheet
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      enablePanDownToClose
      maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
      onClose={onClose}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom }]} onAccessibilityEscape={onClose}>
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslator();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

/** The library's own handle has an English screen reader label. */
function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColorTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.largePanel, borderTopRightRadius: radius.largePanel },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.full,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
