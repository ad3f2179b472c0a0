import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';

import { Touchable } from '@/components/primitives/Touchable';
import { controlSize, radius, spacing } from '@/constants/layout';
import type { ColorPair } from '@/constants/palette';

import { ResultText } from './ResultText';

interface ResultButtonProps extends Omit<PressableProps, 'style'> {
  label: string;
  colorPair: ColorPair;
  isOutlined?: boolean;
  isBusy?: boolean;
  /** Drawn before the label: an icon, a spinner or the countdown bar. */
  children?: ReactNode;
}

export function ResultButton(props: ResultButtonProps): ReactElement {
  const { label, colorPair, isOutlined, isBusy, children, ...pressProps } = props;
  return (
    <Touchable
      label={label}
      {...pressProps}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colorPair.background },
        isOutlined && { borderColor: colorPair.text, borderWidth: 2 },
      ]}
    >
      {children}
      <ResultText variant="resultStrong" color={colorPair.text} numberOfLines={1}>
        {label}
      </ResultText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    height: controlSize.resultButton,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
