import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Text } from '@/components/primitives/Text';
import { LanguageSheet } from '@/components/sheets/LanguageSheet';
import { SignOutSheet } from '@/components/sheets/SignOutSheet';
import { ThemeSheet } from '@/components/sheets/ThemeSheet';
import { spacing } from '@/constants/layout';
import { APP_NAME } from '@/constants/product';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';

import { AccountCard } from './AccountCard';
import { DisplaySettings } from './DisplaySettings';
import { ScanningSettings } from './ScanningSettings';

export function Settings(): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const user = useAppSelector(selectUser);
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'theme' | 'language' | null>(null);

  function renderSheet(): ReactElement | null {
    if (openSheet === 'theme') return <ThemeSheet onClose={() => setOpenSheet(null)} />;
    if (openSheet === 'language') return <LanguageSheet onClose={() => setOpenSheet(null)} />;
    if (!signOut.isConfirming) return null;
    return (
      <SignOutSheet
        unsentCheckCount={signOut.unsentCheckCount}
        onConfirm={signOut.confirm}
        onCancel={signOut.cancel}
      />
    );
  }

  return (
    <Screen sheet={renderSheet()}>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        {user && <AccountCard user={user} />}
        <ScanningSettings />
        <DisplaySettings onOpenSheet={setOpenSheet} />
        <View style={styles.footer}>
          <Button
            label={t('signOut.submit')}
            variant="destructive"
            icon="logout"
            isLoading={signOut.isSending}
            onPress={signOut.request}
          />
          <Text variant="caption" color={colors.textMuted} isCentered>
            {APP_NAME} {Constants.expoConfig?.version}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.md },
});
