import { useCallback, type ReactElement } from 'react';

import { useTranslator } from '@/context/translator';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsResultOpen } from '@/store/selectors';
import { rejectionsReported } from '@/store/slices/checks';

import { Toast } from './Toast';

/** Reports checks that the server refused. It waits while a Result is open. */
export function RejectedChecksToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const count = useAppSelector((state) => state.checks.rejectedCheckIds.length);
  const isResultOpen = useAppSelector(selectIsResultOpen);
  const dismiss = useCallback(() => dispatch(rejectionsReported()), [dispatch]);

  if (count === 0 || isResultOpen) return null;
  return <Toast message={t('scanner.rejectedChecks', { count })} onTimeout={dismiss} />;
}
