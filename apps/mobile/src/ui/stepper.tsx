import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from './button.tsx';
import { Entry, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTexts } from './texts.ts';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

/** Its buttons are named "More: LABEL" and "Fewer: LABEL". */
export function Stepper({ label, hint, value, min = 0, max, onChange }: StepperProps): ReactElement {
  const t = useTexts();
  return (
    <Entry
      role="group"
      aria-label={label}
      gap="sm"
      aside={
        <Row>
          <IconButton
            label={t('fewer', { label })}
            icon={Minus}
            repeats
            variant="secondary"
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" align="center" tabular aria-live="polite" style={{ minWidth: 28 }}>
            {value}
          </Text>
          <IconButton
            label={t('more', { label })}
            icon={Plus}
            repeats
            variant="secondary"
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      }
    >
      <Text variant="strong">{label}</Text>
      {hint ? (
        <Text variant="small" color="quiet" maxFontSizeMultiplier={1.5}>
          {hint}
        </Text>
      ) : null}
    </Entry>
  );
}
