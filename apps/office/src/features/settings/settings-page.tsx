import { getServiceSettings, saveServiceSettings } from '@river-ferry/contract/office/settings';
import { versionOf } from '@river-ferry/contract/shown';
import type { ReactNode } from 'react';
import { maxLength, TextInput } from 'react-admin';
import { CountInput, FormRow, Page, Panel, RecordForm, ReturnRuleInput, useRead, useWrite } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default function SettingsPage(): ReactNode {
  const t = useTexts();
  const settings = useRead(getServiceSettings, {}, { gcTime: 0 });
  const save = useWrite(saveServiceSettings);
  return (
    <Page title={t('title')} subtitle={t('applies')}>
      <RecordForm
        query={settings}
        version={settings.data && versionOf(saveServiceSettings, settings.data)}
        onSave={save.mutateAsync}
      >
        <Panel title={t('taxi')}>
          <FormRow min={260}>
            <CountInput source="commissionPct" label={t('commissionPct')} min={0} max={100} />
            <CountInput
              source="cancelFeePct"
              label={t('cancelFeePct')}
              helperText={t('cancelFeeHint')}
              min={0}
              max={100}
            />
          </FormRow>
          <TextInput
            source="payInstructions"
            label={t('payInstructions')}
            multiline
            minRows={2}
            parse={String}
            validate={maxLength(1000)}
          />
        </Panel>
        <Panel title={t('rule')}>
          <ReturnRuleInput source="sharedRideReturnRule" />
        </Panel>
      </RecordForm>
    </Page>
  );
}
