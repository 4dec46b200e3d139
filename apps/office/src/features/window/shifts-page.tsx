import { Button, Typography } from '@mui/material';
import { listShifts, type Shift } from '@river-ferry/contract/office/window';
import { Banknote } from 'lucide-react';
import type { ReactNode } from 'react';
import { Badge, Empty, Page, PagedTable, Panel, useFormat, useKitTexts, usePages } from '../../kit/index.ts';
import { Printer, usePaper, usePrint } from './printer.tsx';
import { CloseShift } from './shift.tsx';
import { ShiftSlip, useMoment } from './slips.tsx';
import { useTexts } from './texts.ts';

function Counted({ countedCash, cash }: Shift): ReactNode {
  const t = useTexts();
  const format = useFormat();
  if (countedCash === null) return '—';
  const amount = countedCash - cash.net;
  return amount === 0 ? format.money(countedCash) : <Badge tone="warning" label={t('difference', { amount })} />;
}

function Shifts(): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const moment = useMoment();
  const print = usePrint();
  return (
    <PagedTable
      label={t('shifts')}
      pages={usePages(listShifts, { query: {} })}
      rowKey={({ id }) => id}
      empty={<Empty icon={Banknote} title={t('noSales')} />}
      columns={[
        {
          title: t('seller'),
          cell: ({ sellerName, kind }) => (
            <>
              <b>{sellerName}</b>
              <Typography variant="body2" color="text.secondary">
                {t(`kind_${kind}`)}
              </Typography>
            </>
          ),
        },
        {
          title: t('shift'),
          cell: ({ openedAt, closedAt }) => `${moment(openedAt)} — ${closedAt ? moment(closedAt) : '…'}`,
        },
        { title: t('sales'), align: 'right', cell: ({ sales }) => sales },
        { title: t('cash'), align: 'right', cell: ({ cash }) => format.money(cash.net) },
        { title: t('terminal'), align: 'right', cell: ({ terminal }) => format.money(terminal.net) },
        { title: t('counted'), align: 'right', cell: (shift) => <Counted {...shift} /> },
        {
          title: kit('actions'),
          align: 'right',
          cell: (shift) =>
            shift.closedAt ? (
              <Button onClick={() => print(<ShiftSlip shift={shift} />)}>{kit('print')}</Button>
            ) : (
              <CloseShift shift={shift} />
            ),
        },
      ]}
    />
  );
}

export default function ShiftsPage(): ReactNode {
  const t = useTexts();
  const [paper] = usePaper();
  return (
    <Page title={t('shifts')} subtitle={t('shiftsHint')}>
      <Printer paper={paper}>
        <Panel>
          <Shifts />
        </Panel>
      </Printer>
    </Page>
  );
}
