import { getOwnTerms, type OwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { formatPhone } from '@river-ferry/domain/phone';
import type { ReactNode } from 'react';
import { BooleanInput, maxLength, required, SelectInput, TextInput } from 'react-admin';
import {
  CountInput,
  FormRow,
  Loaded,
  Page,
  Panel,
  PhoneInput,
  SaveForm,
  useDone,
  useKitTexts,
  useRead,
  useWrite,
} from '../../kit/index.ts';
import { useTexts } from './texts.ts';

/** By the payment provider's codes. */
const VAT_RATES = [
  [2, '0 %'],
  [7, '5 %'],
  [8, '7 %'],
  [3, '10 %'],
  [4, '20 %'],
  [11, '22 %'],
  [9, '5/105'],
  [10, '7/107'],
  [5, '10/110'],
  [6, '20/120'],
  [12, '22/122'],
] as const;

export default function TermsPage(): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const done = useDone();
  const terms = useRead(getOwnTerms, {}, { gcTime: 0 });
  const save = useWrite(saveOwnTerms);
  const vatChoices = [[1, t('noVat')], ...VAT_RATES].map(([id, name]) => ({ id, name }));
  const paragraph = { multiline: true, minRows: 3, validate: maxLength(1000), parse: String };

  async function submit(body: OwnTerms): Promise<void> {
    await save.mutateAsync({ body });
    done(kit('saved'));
  }

  return (
    <Page title={t('terms')} subtitle={terms.data && t('applies', { name: terms.data.name })}>
      <Loaded query={terms}>
        {(data) => (
          <SaveForm
            defaultValues={{ ...data, supportPhone: data.supportPhone && formatPhone(data.supportPhone) }}
            onSubmit={submit}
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
                  choices={vatChoices}
                  translateChoice={false}
                  validate={required()}
                />
              </FormRow>
            </Panel>
          </SaveForm>
        )}
      </Loaded>
    </Page>
  );
}
