import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { CardGroup } from '@/components/cards/CardGroup';
import { TextField } from '@/components/inputs/TextField';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useManualEntryForm } from '@/hooks/scanner/useManualEntryForm';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';

export function ManualEntryForm(): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const form = useManualEntryForm();
  const paddingBottom = useBottomPadding();
  const changeToken = form.handleChange('token');
  const errorMessage = form.submitCount > 0 ? form.errors.token : undefined;

  return (
    <>
      <ScrollContent>
        <CardGroup borderColor={errorMessage ? colors.denyText : colors.accent}>
          <TextField
            label={t('manualEntry.field')}
            variant="token"
            value={form.values.token}
            errorMessage={errorMessage}
            onChangeText={changeToken}
            onSubmitEditing={() => form.handleSubmit()}
            autoFocus
            autoComplete="off"
            // These keyboards offer no suggestions and do not learn what is typed.
            keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
            enterKeyHint="go"
            submitBehavior="submit"
            accessory={
              form.values.token !== '' && (
                <IconButton
                  isPlain
                  label={t('manualEntry.clear')}
                  icon="close-circle"
                  onPress={() => changeToken('')}
                />
              )
            }
          />
        </CardGroup>
        {!errorMessage && (
          <Text variant="caption" color={colors.textMuted} style={styles.rule}>
            {t('manualEntry.rule')}
          </Text>
        )}
      </ScrollContent>
      <View style={[styles.footer, { paddingBottom }]}>
        <Button label={t('manualEntry.submit')} onPress={form.handleSubmit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { paddingHorizontal: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
