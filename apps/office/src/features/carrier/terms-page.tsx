import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { versionOf } from '@river-ferry/contract/shown';
import { formatPhone } from '@river-ferry/domain/phone';
import type { ReactNode } from 'react';
import { BooleanInput, maxLength, required, SelectInput, TextInput } from 'react-admin';
import { CountInput, FormRow, Page, Panel, PhoneInput, RecordForm, useRead, useWrite } from '../../kit/index.ts';
import { useTexts } from './texts.ts';
import { useVatRates } from './vat.ts';

export default function TermsPage(): ReactNode {
  const t = useTexts();
  const terms = useRead(getOwnTerms, {}, { gcTime: 0 });
  const save = useWrite(saveOwnTerms);
  const vatRates = useVatRates();
  const paragraph = { multiline: true, minRows: 3, validate: maxLength(1000), parse: String };
  const data = terms.data && {
    ...terms.data,
    supportPhone: terms.data.supportPhone && formatPhone(terms.data.supportPhone),
  };

  return (
    <Page title={t('terms')} subtitle={terms.data && t('applies', { name: terms.data.name })}>
      <RecordForm
        query={{ ...terms, data }}
        version={terms.data && versionOf(saveOwnTerms, terms.data)}
        onSave={save.mutateAsync}
      >
        <Panel title={t('travellers')}>
          <FormRow min={260}>
            <CountInput source="childUnderAge" label={t('childUnderAge')} min={1} max={18} />
            <CountInput
              source="lapChildMaxAge"
              label={t('lapChildMaxAge')}
              helperText={t('inclusive')}
              min={0}
              max={17}
              check={(age, values) => (age < values.childUnderAge ? undefined : t('lapTooOld'))}
            />
            <CountInput source="aloneFromAge" label={t('aloneFromAge')} helperText={t('aloneHint')} min={0} max={18} />
          </FormRow>
          <BooleanInput source="needsSexAndCitizenship" label={t('needsSexAndCitizenship')} />
        </Panel>
        <Panel title={t('concession')} hint={t('concessionHint')}>
          <FormRow min={260}>
            <TextInput {...paragraph} source="concessionText" label={t('inRussian')} />
            <TextInput {...paragraph} source="concessionTextEn" label={t('inEnglish')} />
          </FormRow>
        </Panel>
        <Panel title={t('receipts')}>
          <FormRow min={260}>
            <PhoneInput source="supportPhone" label={t('supportPhone')} helperText={t('supportPhoneHint')} />
            <SelectInput
              source="vatCode"
              label={t('vat')}
              helperText={t('vatHint')}
              choices={vatRates}
              translateChoice={false}
              validate={required()}
            />
          </FormRow>
        </Panel>
      </RecordForm>
    </Page>
  );
}
