import { DocumentDetails, SEXES } from '@river-ferry/contract/documents';
import { DOCUMENT_TYPES, type DocumentType, numberProblem } from '@river-ferry/domain/documents';
import type { FareType } from '@river-ferry/domain/fares';
import type { CalendarDate } from '@river-ferry/domain/time';
import type { ReactElement } from 'react';
import { Controller, type FieldErrors, type UseFormReturn, useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Column,
  FieldError,
  FormDateField,
  FormField,
  ListGroup,
  RadioRow,
  Segmented,
  Text,
} from '../../ui/index.ts';
import { useTexts } from './texts.ts';

interface DocumentValues {
  type: DocumentType;
  number: string;
  fullName: string;
  birthDate: string;
  sex: DocumentDetails['sex'];
  citizenship: string;
}

interface DocumentFormOptions {
  /** No birth date may be later. */
  today: CalendarDate;
  initial?: Partial<DocumentDetails>;
  /** For a carrier whose passenger list needs them. */
  needsSexAndCitizenship?: boolean;
}

export interface DocumentForm extends UseFormReturn<DocumentValues, unknown, DocumentDetails> {
  showsSexAndCitizenship: boolean;
}

/** What a form opens on, by how its person travels. */
export const USUAL_DOCUMENT: Record<FareType | 'lap', DocumentType> = {
  adult: 'passport',
  child: 'birth_cert',
  lap: 'birth_cert',
  concession: 'other',
};

const NUMBER_EXAMPLES = {
  passport: '4500 123456',
  foreign_passport: 'C01X00T47',
  birth_cert: 'IV-АБ 123456',
  other: undefined,
};

/** Pass the result to `DocumentFields`; its `submitter` gives details ready to save or to book with. */
export function useDocumentForm({ today, initial = {}, needsSexAndCitizenship }: DocumentFormOptions): DocumentForm {
  const t = useTexts();
  const { type = 'passport', number = '', fullName = '', birthDate = '', sex, citizenship } = initial;
  const form = useForm<DocumentValues, unknown, DocumentDetails>({
    defaultValues: { type, number, fullName, birthDate, sex: sex ?? null, citizenship: citizenship ?? '' },
    resolver(values) {
      const parsed = DocumentDetails.safeParse({ ...values, citizenship: values.citizenship.trim() || null });
      const errors: FieldErrors<DocumentValues> = Object.fromEntries(
        (parsed.error?.issues ?? []).map(({ path, code }) => [path[0], { type: code }]),
      );
      // The schema looks at the number only once all else is right, and every mistake should show at the first try.
      if (numberProblem(values.type, values.number)) errors.number = { type: 'shape' };
      if (!errors.birthDate && values.birthDate > today)
        errors.birthDate = { type: 'worded', message: t('bornInFuture') };
      if (needsSexAndCitizenship && !values.sex) errors.sex = { type: 'required' };
      if (needsSexAndCitizenship && !values.citizenship.trim()) errors.citizenship = { type: 'required' };
      return parsed.success && Object.keys(errors).length === 0
        ? { values: parsed.data, errors: {} }
        : { values: {}, errors };
    },
  });
  return { ...form, showsSexAndCitizenship: Boolean(needsSexAndCitizenship || sex || citizenship) };
}

interface DocumentFieldsProps {
  form: DocumentForm;
  /** Narrows the choice, as a concession fare does. */
  types?: readonly DocumentType[];
}

export function DocumentFields({ form, types = DOCUMENT_TYPES }: DocumentFieldsProps): ReactElement {
  const t = useTexts();
  const { control } = form;
  const [type, number] = useWatch({ control, name: ['type', 'number'] });
  const problem = numberProblem(type, number) ?? type;
  const choose = (chosen: DocumentType): void =>
    form.setValue('type', chosen, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  return (
    <Column gap="lg">
      <ListGroup role="radiogroup" aria-label={t('type')}>
        {types.map((option) => (
          <RadioRow
            key={option}
            title={t(option)}
            subtitle={option === 'other' || option === 'foreign_passport' ? t(`${option}Hint`) : undefined}
            selected={option === type}
            onPress={() => choose(option)}
          />
        ))}
      </ListGroup>
      <FormField
        control={control}
        name="fullName"
        label={t('fullName')}
        hint={t('fullNameHint')}
        invalidText={t('badName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <FormField
        control={control}
        name="number"
        label={t('number')}
        placeholder={NUMBER_EXAMPLES[type]}
        invalidText={t(`${problem}Shape`)}
        inputMode={type === 'passport' ? 'numeric' : 'text'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('birthDate')}
      />
      {problem === 'looks_foreign' && types.includes('foreign_passport') && (
        <Button label={t('isForeign')} variant="secondary" compact onPress={() => choose('foreign_passport')} />
      )}
      <FormDateField control={control} name="birthDate" label={t('birthDate')} />
      {form.showsSexAndCitizenship && (
        <>
          <Controller
            control={control}
            name="sex"
            render={({ field, fieldState }) => (
              <Column gap="xs">
                <Text variant="label">{t('sex')}</Text>
                <Segmented
                  label={t('sex')}
                  options={SEXES.map((value) => ({ value, label: t(value) }))}
                  value={field.value ?? undefined}
                  onChange={field.onChange}
                />
                {fieldState.error && <FieldError>{t('chooseSex')}</FieldError>}
              </Column>
            )}
          />
          <FormField control={control} name="citizenship" label={t('citizenship')} autoCapitalize="words" />
        </>
      )}
    </Column>
  );
}
