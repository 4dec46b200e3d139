import { Button, Typography } from '@mui/material';
import { type KeepChoices, type KeepRequest, KeptSoFar, MAX_KEPT_PLACES } from '@river-ferry/contract/office/keeps';
import { stampOf } from '@river-ferry/contract/shown';
import { formatPhone } from '@river-ferry/domain/phone';
import { type ReactNode, useState } from 'react';
import { required, SelectInput, TextInput } from 'react-admin';
import {
  type Column,
  ConfirmDialog,
  CountInput,
  Failure,
  FormDialog,
  FormRow,
  type FormShown,
  Panel,
  PhoneLink,
  Table,
  useFormat,
  useKitTexts,
} from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export type Wish = Omit<KeepRequest, 'clientId'> & { placeIds: string | null };

interface Kept {
  id: string;
  crewPhone: string | null;
  from: number;
  to: number;
  count: number;
}

interface KeepPanelProps<Row> {
  hint: string;
  query: { data?: KeepChoices & { items: Row[] }; error: unknown };
  columns: Column<Row>[];
  namesPlaces?: boolean;
  mayRecall(row: Row): boolean;
  /** Beside "Take back". */
  otherAction?(row: Row): ReactNode;
  onKeep(wish: Wish, shown: FormShown): Promise<unknown>;
  onRecall(row: Row): Promise<unknown>;
}

export function KeepPanel<Row extends Kept>({ query, ...props }: KeepPanelProps<Row>): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const [isAdding, setAdding] = useState(false);
  const [recalled, setRecalled] = useState<Row | null>(null);
  const { crew = [], stops = [], items = [] } = query.data ?? {};
  const calls = stops.map((stop, id) => ({ id, name: format.name(stop) }));
  const choose = { translateChoice: false, validate: required(), helperText: false } as const;

  return (
    <Panel
      title={t('title')}
      hint={query.data && crew.length === 0 ? `${props.hint} ${t('noCrew')}` : props.hint}
      actions={
        <Button variant="outlined" disabled={crew.length === 0} onClick={() => setAdding(true)}>
          {t('keep')}
        </Button>
      }
    >
      <Failure error={query.error} />
      {items.length > 0 && (
        <Table
          label={t('title')}
          rows={items}
          rowKey={({ id }) => id}
          columns={[
            { title: t('crew'), cell: ({ crewPhone }) => <PhoneLink phone={crewPhone} /> },
            { title: t('legs'), cell: ({ from, to }) => `${calls[from]?.name ?? '…'} → ${calls[to]?.name ?? '…'}` },
            { title: t('count'), align: 'right', cell: ({ count }) => count },
            ...props.columns,
            {
              title: kit('actions'),
              align: 'right',
              cell: (row) => (
                <>
                  {props.otherAction?.(row)}
                  {props.mayRecall(row) && <Button onClick={() => setRecalled(row)}>{t('recall')}</Button>}
                </>
              ),
            },
          ]}
        />
      )}
      {isAdding && (
        <FormDialog<Wish>
          title={t('keep')}
          submitLabel={t('keep')}
          defaultValues={{ userId: crew[0]?.userId ?? '', from: 0, to: stops.length - 1, count: 1, placeIds: null }}
          version={stampOf(KeptSoFar, { items })}
          onSubmit={props.onKeep}
          onClose={() => setAdding(false)}
        >
          <SelectInput
            {...choose}
            source="userId"
            label={t('crew')}
            choices={crew}
            optionValue="userId"
            optionText={({ phone }) => formatPhone(phone)}
          />
          <FormRow>
            <SelectInput {...choose} source="from" label={t('from')} choices={calls.slice(0, -1)} />
            <SelectInput {...choose} source="to" label={t('to')} choices={calls.slice(1)} />
          </FormRow>
          <FormRow>
            <CountInput source="count" label={t('count')} min={1} max={MAX_KEPT_PLACES} />
            {props.namesPlaces && <TextInput source="placeIds" label={t('placeIds')} helperText={t('placeIdsHint')} />}
          </FormRow>
        </FormDialog>
      )}
      {recalled && (
        <ConfirmDialog
          title={t('recallTitle')}
          confirmLabel={t('recall')}
          onConfirm={() => props.onRecall(recalled)}
          onClose={() => setRecalled(null)}
        >
          <Typography>{t('recallTerms')}</Typography>
        </ConfirmDialog>
      )}
    </Panel>
  );
}
