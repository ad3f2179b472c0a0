import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type WedgeInputProps = Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing' | 'onBlur'> & {
  ref: RefObject<TextInput | null>;
};

/**
 * Returns the props that turn an uncontrolled input into the target of a keyboard-wedge scanner.
 * `clear()` is asynchronous, and a phone ignores it when a newer keystroke has arrived, so text
 * that was already submitted can still be in the input at the next Enter. It is skipped.
 */
export function useWedgeInput(onRead: (text: string) => void): WedgeInputProps {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const inputRef = useRef<TextInput>(null);
  const submittedTextRef = useRef('');
  const [submitCount, setSubmitCount] = useState(0);

  // Before the render that follows the last keystroke, a phone would ignore `clear()`.
  useEffect(() => {
    if (submitCount > 0) inputRef.current?.clear();
  }, [submitCount]);

  // A focus request during a transition can fail, and `focus()` alone would not repeat it.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', () => {
        inputRef.current?.blur();
        inputRef.current?.focus();
      }),
    [navigation],
  );

  return {
    ref: inputRef,
    onBlur: () => inputRef.current?.focus(),
    onChangeText(text) {
      const submittedText = submittedTextRef.current;
      const isAppended = text.length > submittedText.length && text.startsWith(submittedText);
      if (!isAppended) submittedTextRef.current = '';
    },
    onSubmitEditing({ nativeEvent: { text } }) {
      const submittedText = submittedTextRef.current;
      submittedTextRef.current = text;
      setSubmitCount((count) => count + 1);
      onRead(text.startsWith(submittedText) ? text.slice(submittedText.length) : text);
    },
  };
}
