import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../i18n/index.ts';
import { Button, Screen, Text, TextField } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import { useHardwareBack } from './use-hardware-back.ts';

interface DigitsStepProps {
  title: string;
  lead: string;
  label: string;
  length: number;
  actionLabel: string;
  /** A code goes with its last digit. Anything else waits for the button, since a slip would cost one of few tries. */
  isCode: boolean;
  onDigits(digits: string): Promise<unknown>;
  onBack(): void;
  children?: ReactNode;
}

export function DigitsStep(props: DigitsStepProps): ReactElement {
  const { title, lead, label, length, actionLabel, isCode, onDigits, onBack, children } = props;
  const t = useTexts();
  const errorText = useErrorText();
  const [digits, setDigits] = useState('');
  const [isShort, setShort] = useState(false);
  const check = useMutation({ mutationFn: (typed: string) => onDigits(typed) });
  useHardwareBack(onBack);

  function submit(typed: string): void {
    setShort(typed.length < length);
    if (typed.length === length && !check.isPending) check.mutate(typed);
  }

  function type(text: string): void {
    const typed = text.replace(/\D/g, '').slice(0, length);
    if (typed === digits) return;
    setDigits(typed);
    setShort(false);
    if (check.isError) check.reset();
    if (isCode && typed.length === length) submit(typed);
  }

  const shortText = isCode ? t('badCode', { length }) : t('badDigits', { length });
  return (
    <Screen
      title={title}
      back={onBack}
      footer={<Button label={actionLabel} busy={check.isPending} onPress={() => submit(digits)} />}
    >
      <Text color="quiet">{lead}</Text>
      <TextField
        label={label}
        value={digits}
        onChangeText={type}
        onSubmitEditing={() => submit(digits)}
        error={isShort ? shortText : check.error ? errorText(check.error) : undefined}
        placeholder={'•'.repeat(length)}
        inputMode="numeric"
        autoComplete={isCode ? 'one-time-code' : 'off'}
        autoFocus
        style={styles.digits}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 28, fontWeight: '700', letterSpacing: 10, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
