import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Spinner } from '@/components/primitives/Spinner';
import { spacing } from '@/constants/layout';
import { resultColors } from '@/constants/palette';
import { useTranslator } from '@/context/translator';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

import { ResultButton } from './ResultButton';
import { ResultLayout } from './ResultLayout';
import { ResultText } from './ResultText';

const color = resultColors.unverified.text;
const retryColors = resultColors.unverifiedButton;

interface UnverifiedResultProps {
  isRetrying: boolean;
  onRetry(): void;
  onClose(): void;
}

export function UnverifiedResult(props: UnverifiedResultProps): ReactElement {
  const { isRetrying, onRetry, onClose } = props;
  const { t } = useTranslator();
  const { isCompact } = useLayoutSize();
  const title = t('result.cannotVerify');
  useAndroidBack(onClose);
  useAnnouncement(isRetrying ? t('result.retrying') : title);

  return (
    <ResultLayout
      kind="unverified"
      buttons={
        <>
          <ResultButton
            label={t(isRetrying ? 'result.retrying' : 'result.retry')}
            colorPair={retryColors}
            isBusy={isRetrying}
            onPress={onRetry}
          >
            {isRetrying ? (
              <Spinner color={retryColors.text} />
            ) : (
              <Icon name="refresh" color={retryColors.text} size={30} />
            )}
          </ResultButton>
          <ResultButton
            isOutlined
            label={t('result.backToScanner')}
            colorPair={resultColors.unverified}
            onPress={onClose}
          />
        </>
      }
    >
      <View style={[styles.message, { gap: isCompact ? spacing.sm : spacing.xl }]}>
        <Icon name="wifi-off" color={color} size={isCompact ? 56 : 120} />
        <ResultText role="heading" variant={isCompact ? 'resultName' : 'resultTitle'} color={color}>
          {title}
        </ResultText>
        <ResultText color={color}>{t('result.noVerdict')}</ResultText>
      </View>
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
