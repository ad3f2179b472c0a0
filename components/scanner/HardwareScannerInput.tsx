import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTranslator } from '@/context/translator';
import { useAppDispatch } from '@/store/hooks';
import { handleHardwareRead } from '@/store/thunks/reads';

const REFOCUS_INTERVAL_MS = 250;

/**
 * A keyboard-wedge scanner types into this invisible input. It is uncontrolled, because a
 * controlled input drops characters that arrive faster than React renders.
 */
export function HardwareScannerInput(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const inputRef = useRef<TextInput>(null);

  // Navigation, a tap or a return to the foreground takes the focus, not always with an event.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!inputRef.current?.isFocused()) inputRef.current?.focus();
    }, REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanner.hardwareInput')}
      autoFocus
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      onSubmitEditing={({ nativeEvent: { text } }) => {
        inputRef.current?.clear();
        dispatch(handleHardwareRead(text));
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
