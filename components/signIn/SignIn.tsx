import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/primitives/Text';
import { LanguageSheet } from '@/components/sheets/LanguageSheet';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useContentStyle } from '@/hooks/ui/useContentStyle';

import { Brand } from './Brand';
import { LanguageButton } from './LanguageButton';
import { SignInForm } from './SignInForm';

/** Room between the caret and the keyboard for the password field and the button below it. */
const KEYBOARD_CLEARANCE = 160;

export function SignIn(): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openLanguageSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Screen sheet={isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle()}
      >
        <LanguageButton onPress={openLanguageSheet} />
        <Brand />
        <SignInForm />
        <View style={styles.help}>
          <Text variant="caption" color={colors.textMuted} isCentered>
            {t('signIn.help')}
            {'\n'}
            {t('common.contactOrganizer')}
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { marginTop: 'auto', paddingTop: spacing.sm },
});
