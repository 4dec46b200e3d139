import { Fare } from '@river-ferry/contract/taxi';
import { readRoubles } from '@river-ferry/domain/roubles';
import { MAX_FARE, MIN_FARE } from '@river-ferry/domain/taxi';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Text, TextField, type TextFieldProps } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export function typedInteger(schema: z.ZodType<number, number>): z.ZodType<number, string> {
  return z.string().trim().regex(/^\d+$/).transform(Number).pipe(schema);
}

/** Roubles as people type them, read as kopecks. */
export const TypedFare: z.ZodType<number, string> = z
  .string()
  .transform((typed) => {
    const read = readRoubles(typed, MAX_FARE);
    return 'value' in read ? read.value : Number.NaN;
  })
  .pipe(Fare);

export function fareAsTyped(kopecks: number | undefined): string {
  return kopecks === undefined ? '' : (kopecks / 100).toFixed(kopecks % 100 === 0 ? 0 : 2);
}

/** For `<FormField as>`, with `TypedFare` in the schema. Its error names what is wrong with the price. */
export function FareField({ error, ...props }: TextFieldProps): ReactElement {
  const t = useTexts();
  const typed = props.value?.trim() ?? '';
  const read = readRoubles(typed, MAX_FARE);
  const problem = 'problem' in read && read.problem !== 'fare_too_high' ? read.problem : 'fareRange';
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      trailing={<Text color="quiet">₽</Text>}
      {...props}
      error={error && typed ? t(problem, { min: MIN_FARE, max: MAX_FARE }) : error}
    />
  );
}
