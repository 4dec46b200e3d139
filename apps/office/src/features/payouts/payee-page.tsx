import { Button } from '@mui/material';
import { addPayout, getPayee, listPayouts, MAX_PAYOUT } from '@river-ferry/contract/office/payouts';
import { versionOf } from '@river-ferry/contract/shown';
import { Landmark, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { BooleanInput, maxLength, required, SelectInput, TextInput } from 'react-admin';
import { useParams } from 'react-router-dom';
import {
  Empty,
  Figures,
  FormDialog,
  Loaded,
  Moment,
  MoneyInput,
  Page,
  PagedTable,
  Panel,
  useCommand,
  useFormat,
  usePages,
  useRead,
} from '../../kit/index.ts';
import { amountsOf } from './amounts.ts';
import { useTexts } from './texts.ts';

export default function PayeePage(): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  const { kind, id = '' } = useParams();
  const params = { id, kind: kind === 'captain' ? 'captain' : 'carrier' } as const;
  const payouts = usePages(listPayouts, { params, query: {} });
  const add = useCommand(addPayout);
  const [isRecording, setIsRecording] = useState(false);
  const record = (
    <Button variant="contained" startIcon={<Plus />} onClick={() => setIsRecording(true)}>
      {t('record')}
    </Button>
  );
  return (
    <Loaded query={useRead(getPayee, { params })}>
      {(payee) => (
        <Page title={payee.name} subtitle={t('hint')} back={`/payouts?of=${params.kind}`} actions={record}>
          <Figures of={amountsOf(params.kind).map((name) => [t(name), format.money(payee[name])])} />
          <Panel title={t('history')}>
            <PagedTable
              label={t('history')}
              pages={payouts}
              rowKey={(payout) => payout.id}
              empty={<Empty icon={Landmark} title={t('noPayouts')} />}
              columns={[
                { title: t('when'), cell: ({ at }) => <Moment at={at} /> },
                { title: t('note'), cell: ({ note }) => note },
                { title: t('amount'), align: 'right', cell: ({ amount }) => format.money(amount) },
              ]}
            />
          </Panel>
          {isRecording && (
            <FormDialog<{ direction: string; amount: number | null; note: string; isAdvance: boolean }>
              title={t('record')}
              defaultValues={{ direction: payee.owed < 0 ? 'in' : 'out', amount: null, note: '', isAdvance: false }}
              version={versionOf(addPayout, payee)}
              onSubmit={({ direction, amount, ...body }, shown) =>
                add.mutateAsync({
                  params,
                  shown,
                  body: { ...body, amount: Number(amount) * (direction === 'in' ? -1 : 1) },
                })
              }
              onClose={() => setIsRecording(false)}
            >
              <SelectInput
                source="direction"
                label={t('direction')}
                choices={[
                  { id: 'out', name: t('out') },
                  { id: 'in', name: t('in') },
                ]}
                translateChoice={false}
                validate={required()}
              />
              <MoneyInput
                source="amount"
                label={t('amount')}
                helperText={`${t('owed')}: ${format.money(payee.owed)} · ${t('paidOut')}: ${format.money(payee.paidOut)}`}
                max={MAX_PAYOUT}
                isRequired
                autoFocus
              />
              <TextInput source="note" label={t('note')} validate={[required(), maxLength(300)]} />
              <BooleanInput source="isAdvance" label={t('isAdvance')} />
            </FormDialog>
          )}
        </Page>
      )}
    </Loaded>
  );
}
