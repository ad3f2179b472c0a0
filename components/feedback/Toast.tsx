import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { radius, spacing } from '@/constants/layout';
import { FontScaleLimit } from '@/context/fontScale';
import { useColorTheme } from '@/context/theme';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

import { Banner } from './Banner';

const TOAST_DURATION_MS = 5000;
/** Keeps the buttons at the bottom of a screen in view, where the window has room for it. */
const BUTTON_CLEARANCE = 94;

interface ToastProps {
  message: string;
  onTimeout(): void;
}

/** An error over the bottom of any screen. Touches pass through it. */
export function Toast({ message, onTimeout }: ToastProps): ReactElement {
  const { colors } = useColorTheme();
  const { isCompact } = useLayoutSize();
  const bottom = useBottomPadding() + (isCompact ? 0 : BUTTON_CLEARANCE);

  useEffect(() => {
    const timer = setTimeout(onTimeout, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <Portal>
      <View style={[styles.toast, { bottom, backgroundColor: colors.denySurface }]}>
        <FontScaleLimit maxScale={1.2}>
          <Banner kind="error" message={message} />
        </FontScaleLimit>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    justifyContent: 'center',
    minHeight: 64,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0,0,0,0.25)',
    pointerEvents: 'none',
  },
});
