import { router } from 'expo-router';
import { useFormik, type FormikProps } from 'formik';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useTranslator } from '@/context/translator';
import { useAppDispatch } from '@/store/hooks';
import { verifyToken } from '@/store/thunks/scan';
import { createManualEntrySchema } from '@/utils/formSchemas';

/** The token goes to the Scanner through the store, never through a route parameter. */
export function useManualEntryForm(): FormikProps<{ token: string }> {
  const dispatch = useAppDispatch();
  const hasSubmittedRef = useRef(false);

  return useFormik({
    initialValues: { token: '' },
    validationSchema: createManualEntrySchema(useTranslator()),
    onSubmit({ token }) {
      // Typed tokens skip the duplicate filter, so a double tap or a CR LF would count twice.
      if (hasSubmittedRef.current) return;
      hasSubmittedRef.current = true;

      void dispatch(verifyToken(token.trim(), 'manual'));
      Keyboard.dismiss();
      router.back();
    },
  });
}
