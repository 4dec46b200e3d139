import { Button, Typography } from '@mui/material';
import { closeShift, getOwnShift, type Shift } from '@river-ferry/contract/office/window';
import type { Kopecks } from '@river-ferry/domain/money';
import { PIER_TENDERS, type PierTender } from '@river-ferry/domain/pier-sales';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  type Column,
  Failure,
  FormDialog,
  MoneyInput,
  Panel,
  Table,
  useCommand,
  useDone,
  useFormat,
  useRead,
} from '../../kit/index.ts';
import { usePrint } from './printer.tsx';
import { ShiftSlip, useMoment } from './slips.tsx';
import { useTexts } from './texts.ts';

const MOST_COUNTED: Kopecks = 2_000_000_000;

function Totals({ shift }: { shift: Shift }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const amounts = (['taken', 'paidOut', 'net'] as const).map(
    (part): Column<PierTender> => ({
      title: t(part),
      align: 'right',
      cell: (tender) => format.money(shift[tender][part]),
    }),
  );
  return (
    <Table<PierTender>
      label={t('shift')}
      rows={PIER_TENDERS}
      rowKey={String}
      columns={[{ title: t('tender'), cell: (tender) => t(tender) }, ...amounts]}
    />
  );
}

function Difference({ shift }: { shift: Shift }): ReactNode {
  const t = useTexts();
  const amount = (useWatch({ name: 'countedCash' }) ?? Number.NaN) - shift.cash.net;
  return amount ? <Typography color="warning">{t('difference', { amount })}</Typography> : null;
}

export function CloseShift({ shift }: { shift: Shift }): ReactNode {
  const t = useTexts();
  const done = useDone();
  const print = usePrint();
  const close = useCommand(closeShift, () => ({ what: t('closeShift'), done: t('shiftClosed') }));
  const [isAsking, setAsking] = useState(false);
  async function submit({ countedCash }: { countedCash: Kopecks | null }): Promise<void> {
    const closed = await close.mutateAsync({ params: { id: shift.id }, body: { cash: shift.cash.net, countedCash } });
    done(t('shiftClosed'));
    print(<ShiftSlip shift={closed} />);
  }
  return (
    <>
      <Button variant="outlined" onClick={() => setAsking(true)}>
        {t('closeShift')}
      </Button>
      {isAsking && (
        <FormDialog<{ countedCash: Kopecks | null }>
          title={`${t('shift')}: ${shift.sellerName}`}
          submitLabel={t('closeShift')}
          closeLabel={t('notNow')}
          defaultValues={{ countedCash: null }}
          onSubmit={submit}
          onClose={() => setAsking(false)}
        >
          <Totals shift={shift} />
          <MoneyInput
            source="countedCash"
            label={t('counted')}
            helperText={t('countedHint')}
            max={MOST_COUNTED}
            autoFocus
          />
          <Difference shift={shift} />
        </FormDialog>
      )}
    </>
  );
}

export function OwnShift(): ReactNode {
  const t = useTexts();
  const moment = useMoment();
  const { data, error, refetch } = useRead(getOwnShift);
  const shift = data?.shift;
  return (
    <Panel
      title={t('shift')}
      hint={shift ? t('shiftSince', { time: moment(shift.openedAt), count: shift.sales }) : data && t('noShift')}
      actions={shift && <CloseShift shift={shift} />}
    >
      <Failure error={error} retry={refetch} />
      {shift && <Totals shift={shift} />}
    </Panel>
  );
}
