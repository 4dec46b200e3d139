import { DocumentDetails, SEXES, TravellerName } from '@river-ferry/contract/documents';
import { Day } from '@river-ferry/contract/fields';
import type { PierPerson } from '@river-ferry/contract/pier-sales';
import { DOCUMENT_TYPES, numberProblem } from '@river-ferry/domain/documents';
import type { ReactNode } from 'react';
import { DateInput, maxLength, required, SelectInput, TextInput } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { FormRow, useKitTexts } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function personIn(values: FieldValues, withDocument: boolean): PierPerson {
  return withDocument
    ? { document: DocumentDetails.parse(values) }
    : { fullName: values.fullName?.trim() || undefined };
}

interface PersonInputsProps {
  withDocument: boolean;
  needsSexAndCitizenship: boolean;
  isNameOptional?: boolean;
}

/** The fields of `DocumentDetails`, or only its name. */
export function PersonInputs({ withDocument, needsSexAndCitizenship, isNameOptional }: PersonInputsProps): ReactNode {
  const [t, kit] = [useTexts(), useKitTexts()];
  const isName = (typed: string | null): string | undefined =>
    typed && !TravellerName.safeParse(typed).success ? t('badName') : undefined;
  function isNumber(typed: string, { type }: FieldValues): string | undefined {
    const problem = numberProblem(type, typed);
    return problem ? t(`${problem}Shape`) : undefined;
  }
  const isDay = (day: string): string | undefined => (Day.safeParse(day).success ? undefined : kit('invalid'));
  const choice = { translateChoice: false, validate: required() };
  return (
    <>
      <TextInput source="fullName" label={t('fullName')} validate={isNameOptional ? isName : [required(), isName]} />
      {withDocument && (
        <FormRow min={200}>
          <SelectInput
            {...choice}
            source="type"
            label={t('documentType')}
            choices={DOCUMENT_TYPES.map((id) => ({ id, name: t(id) }))}
          />
          <TextInput source="number" label={t('number')} validate={[required(), maxLength(40), isNumber]} />
          <DateInput source="birthDate" label={t('birthDate')} validate={[required(), isDay]} />
          {needsSexAndCitizenship && (
            <>
              <SelectInput
                {...choice}
                source="sex"
                label={t('sex')}
                choices={SEXES.map((id) => ({ id, name: t(id) }))}
              />
              <TextInput source="citizenship" label={t('citizenship')} validate={[required(), maxLength(60)]} />
            </>
          )}
        </FormRow>
      )}
    </>
  );
}
