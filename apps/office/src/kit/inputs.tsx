import { InputAdornment, TextField, type TextFieldProps } from '@mui/material';
import { listVessels } from '@river-ferry/contract/office/vessels';
import type { Pier } from '@river-ferry/contract/piers';
import { formats } from '@river-ferry/domain/format';
import { foldName } from '@river-ferry/domain/look-alikes';
import { type Kopecks, MAX_PRICE } from '@river-ferry/domain/money';
import { normalizePhone } from '@river-ferry/domain/phone';
import { readRoubles } from '@river-ferry/domain/roubles';
import { type ReactNode, useState } from 'react';
import { AutocompleteInput, NumberInput, required, SelectInput, TextInput } from 'react-admin';
import { type FieldValues, useController } from 'react-hook-form';
import { usePiers, useRead } from './data.ts';
import { currentLanguage, useFormat } from './i18n.ts';
import { useKitTexts } from './texts.ts';

/** An amount as it stands in a field: `1 250,50`. */
function roublesText(amount: Kopecks | null): string {
  return amount === null || Number.isNaN(amount) ? '' : formats[currentLanguage()].money(amount).slice(0, -2);
}

type MoneyFieldProps = Omit<TextFieldProps, 'value' | 'onChange'> & {
  /** Null when empty, NaN while the text is no amount. */
  value: Kopecks | null;
  onChange(value: Kopecks | null): void;
  max?: Kopecks;
  /** Names a field that shows no label. */
  ariaLabel?: string;
};

/** Roubles on screen, kopecks outside. */
export function MoneyField({ value, onChange, max = MAX_PRICE, ariaLabel, ...field }: MoneyFieldProps): ReactNode {
  const t = useKitTexts();
  const [typed, setTyped] = useState<{ text: string; value: Kopecks | null } | null>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const isOwn = typed !== null && Object.is(typed.value, value) && (hasFocus || Number.isNaN(value));
  const text = isOwn ? typed.text : roublesText(value);
  const reading = Number.isNaN(value) && (!hasFocus || field.error) ? readRoubles(text, max) : null;
  const problem = reading && 'problem' in reading ? t(reading.problem, { max }) : null;

  function change(text: string): void {
    const read = readRoubles(text, max);
    const amount = 'value' in read ? read.value : Number.NaN;
    const value = text.trim() === '' ? null : amount;
    setTyped({ text, value });
    onChange(value);
  }

  return (
    <TextField
      {...field}
      value={text}
      onChange={(event) => change(event.target.value)}
      onFocus={() => {
        // The text stays as shown: swapping it would drop the selection that Tab has just made.
        setTyped({ text, value });
        setHasFocus(true);
      }}
      onBlur={() => setHasFocus(false)}
      error={field.error || problem !== null}
      helperText={problem ?? field.helperText}
      autoComplete="off"
      slotProps={{
        htmlInput: { inputMode: 'decimal', 'aria-label': ariaLabel },
        input: { endAdornment: <InputAdornment position="end">₽</InputAdornment> },
      }}
    />
  );
}

interface InputProps {
  source: string;
  label: string;
  helperText?: string;
  isRequired?: boolean;
  autoFocus?: boolean;
}

/** `MoneyField` in a form. */
export function MoneyInput(props: InputProps & { max?: Kopecks }): ReactNode {
  const { source, label, isRequired, helperText, ...rest } = props;
  const t = useKitTexts();
  const validate = (value: Kopecks | null | undefined): string | true => {
    if (Number.isNaN(value)) return t('bad_fare');
    return isRequired && typeof value !== 'number' ? t('required') : true;
  };
  const { field, fieldState } = useController({ name: source, rules: { validate } });
  return (
    <MoneyField
      {...rest}
      label={label}
      required={isRequired}
      value={field.value ?? null}
      onChange={field.onChange}
      inputRef={field.ref}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? helperText}
    />
  );
}

/** Holds the number as typed, which the contract's `Phone` accepts. */
export function PhoneInput({ isRequired, ...input }: InputProps): ReactNode {
  const t = useKitTexts();
  const isPhone = (typed: string | null): string | undefined =>
    typed && !normalizePhone(typed) ? t('badPhone') : undefined;
  return <TextInput {...input} type="tel" validate={isRequired ? [required(), isPhone] : isPhone} />;
}

/** Holds a pier's id. It finds a pier by its name in either language. */
export function PierInput({ isRequired, ...input }: InputProps): ReactNode {
  const format = useFormat();
  return (
    <AutocompleteInput
      {...input}
      choices={usePiers()}
      optionText={format.name}
      translateChoice={false}
      autoHighlight
      matchSuggestion={(typed, pier) =>
        foldName(`${(pier as Pier).name} ${(pier as Pier).nameEn}`).includes(foldName(typed))
      }
      validate={isRequired ? required() : undefined}
    />
  );
}

/** Holds the id of one of the carrier's vessels. */
export function VesselInput({ isRequired, ...input }: InputProps): ReactNode {
  const t = useKitTexts();
  const { data, isPending } = useRead(listVessels);
  const choices = data?.items.map(({ id, name, seats, berths }) => ({
    id,
    name: t('vesselPlaces', { name, count: seats + berths }),
  }));
  return (
    <SelectInput
      {...input}
      choices={choices ?? []}
      isPending={isPending}
      translateChoice={false}
      validate={isRequired ? required() : undefined}
    />
  );
}

interface CountProps extends Omit<InputProps, 'isRequired'> {
  min: number;
  max: number;
  isOptional?: boolean;
  /** A further rule, given all of the form's values. It words what is wrong. */
  check?(value: number, values: FieldValues): string | undefined;
}

/** A whole number within bounds. */
export function CountInput({ min, max, isOptional, check, ...input }: CountProps): ReactNode {
  const t = useKitTexts();
  function validate(value: number | null, values: FieldValues): string | undefined {
    if (typeof value !== 'number') return isOptional ? undefined : t('required');
    return Number.isInteger(value) && value >= min && value <= max
      ? check?.(value, values)
      : t('wholeNumber', { min, max });
  }
  return <NumberInput {...input} min={min} max={max} step={1} validate={validate} />;
}
