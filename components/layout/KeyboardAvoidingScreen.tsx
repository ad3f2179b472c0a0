import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from './Screen';

/** A screen whose content ends where the keyboard begins. */
export function KeyboardAvoidingScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
