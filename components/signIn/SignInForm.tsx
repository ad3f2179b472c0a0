import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { CardGroup } from '@/components/cards/CardGroup';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/inputs/TextField';
import { useTranslator } from '@/context/translator';
import { useSignInForm } from '@/hooks/session/useSignInForm';

export function SignInForm(): ReactElement {
  const { t } = useTranslator();
  const { form, isSubmitting, isReachable, errorMessage, noticeMessage } = useSignInForm();
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const fieldErrors = form.submitCount > 0 ? form.errors : {};

  return (
    <>
      {noticeMessage && <Banner kind="notice" message={noticeMessage} />}
      {!isReachable && <Banner kind="offline" message={t('common.noConnection')} />}
      {isReachable && errorMessage && <Banner kind="error" message={errorMessage} />}
      <CardGroup>
        <TextField
          label={t('signIn.email')}
          value={form.values.email}
          errorMessage={fieldErrors.email}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={() => passwordRef.current?.focus()}
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          enterKeyHint="next"
          submitBehavior="submit"
        />
        <TextField
          ref={passwordRef}
          label={t('signIn.password')}
          value={form.values.password}
          errorMessage={fieldErrors.password}
          onChangeText={form.handleChange('password')}
          onSubmitEditing={() => form.handleSubmit()}
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          textContentType="password"
          enterKeyHint="go"
          accessory={
            <IconButton
              isPlain
              label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      </CardGroup>
      <Button
        label={t('signIn.submit')}
        onPress={form.handleSubmit}
        isDisabled={!isReachable}
        isLoading={isSubmitting}
      />
    </>
  );
}
