import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useTranslator } from '@/context/translator';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslator();
  const user = useAppSelector(selectUser);

  return (
    <Screen>
      <ScrollContent>
        <StatusMessage icon="link-off" title={t('notFound.title')} body={t('notFound.body')} />
        <Button
          label={t('notFound.continue')}
          onPress={() => router.dismissTo(user ? '/' : '/sign-in')}
        />
      </ScrollContent>
    </Screen>
  );
}
