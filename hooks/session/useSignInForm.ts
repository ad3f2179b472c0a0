import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useFormik, type FormikProps } from 'formik';

import { useTranslator } from '@/context/translator';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signIn } from '@/store/thunks/signIn';
import { createSignInSchema, type SignInValues } from '@/utils/formSchemas';

import { getSignInErrorKey } from './signInMessages';
import { useServerReachability } from './useServerReachability';

interface SignInForm {
  form: FormikProps<SignInValues>;
  isSubmitting: boolean;
  isReachable: boolean;
  errorMessage: string | null;
  /** Says why the guard was sent back to Sign-in. */
  noticeMessage: string | null;
}

export function useSignInForm(): SignInForm {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const notice = useAppSelector((state) => state.session.signInNotice);
  const { isReachable, reportError } = useServerReachability();

  const mutation = useMutation({
    mutationFn: (values: SignInValues) => dispatch(signIn(values)),
    onSuccess(status) {
      if (status === 'code_required') router.push('/code');
    },
    onError: reportError,
  });

  const form = useFormik<SignInValues>({
    initialValues: { email: '', password: '' },
    validationSchema: createSignInSchema(translator),
    onSubmit(values) {
      if (isReachable && !mutation.isPending) mutation.mutate(values);
    },
  });

  const errorKey = getSignInErrorKey(mutation.error);
  return {
    form,
    isSubmitting: mutation.isPending,
    isReachable,
    errorMessage: errorKey && translator.t(errorKey),
    noticeMessage: notice && translator.t(`signIn.${notice}`),
  };
}
