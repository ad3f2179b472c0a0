import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTranslator } from '@/context/translator';
import { useWedgeInput } from '@/hooks/scanner/useWedgeInput';
import { useAppDispatch } from '@/store/hooks';
import { handleHardwareRead } from '@/store/thunks/reads';

/**
 * A keyboard-wedge scanner types into this invisible input. It is uncontrolled, because a
 * controlled input drops characters that arrive faster than React renders.
 */
export function HardwareScannerInput(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const wedgeProps = useWedgeInput((text) => dispatch(handleHardwareRead(text)));

  return (
    <TextInput
      {...wedgeProps}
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
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
