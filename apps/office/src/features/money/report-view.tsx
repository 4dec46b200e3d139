import type { Report, Figures as Sums } from '@river-ferry/contract/office/reports';
import { ChartColumn } from 'lucide-react';
import type { ReactNode } from 'react';
import { type Column, Empty, Figures, FormRow, Panel, Table, useFormat } from '../../kit/index.ts';
import { DayChart } from './day-chart.tsx';
import { useTexts } from './texts.ts';

const loadOf = ({ legsSold, legsOffered }: Sums): number => (legsOffered === 0 ? 0 : (100 * legsSold) / legsOffered);

export function ReportView({ report: { total, days, lines } }: { report: Report }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const percent = (value: number): string => `${format.decimal(value, value >= 0.05 && value < 10 ? 1 : 0)}\u00A0%`;
  const cells: [string, (sums: Sums) => string | number][] = [
    [t('sales'), ({ sales }) => format.money(sales)],
    [t('refunds'), ({ refunds }) => format.money(refunds)],
    [t('net'), ({ sales, refunds }) => format.money(sales - refunds)],
    [t('load'), (sums) => (sums.voyages === 0 ? '—' : percent(loadOf(sums)))],
    [t('atPier'), ({ atPier }) => format.money(atPier)],
    [t('voyages'), ({ voyages }) => voyages],
    [t('tickets'), ({ tickets }) => tickets],
  ];
  const columns = cells.map(([title, cell]): Column<Sums> => ({ title, cell, align: 'right' }));
  if (lines.length === 0) return <Empty icon={ChartColumn} title={t('none')} />;
  return (
    <>
      <Figures of={cells.slice(0, 4).map(([name, cell]) => [name, cell(total)])} />
      <FormRow min={380}>
        <DayChart
          title={t('moneyChart')}
          days={days}
          word={(roubles) => format.money(Math.round(roubles * 100))}
          series={[
            { name: t('sales'), of: ({ sales }) => sales / 100 },
            { name: t('refunds'), of: ({ refunds }) => refunds / 100 },
          ]}
        />
        <DayChart
          title={t('loadChart')}
          days={days}
          word={percent}
          max={100}
          series={[{ name: t('load'), of: loadOf }]}
        />
      </FormRow>
      <Panel title={t('byLine')}>
        <Table<Report['lines'][number]>
          label={t('byLine')}
          rows={lines}
          rowKey={({ key }) => key}
          columns={[{ title: t('line'), cell: format.name }, ...columns]}
        />
      </Panel>
      <Panel title={t('byDay')}>
        <Table<Report['days'][number]>
          label={t('byDay')}
          rows={days.filter(({ sales, refunds, voyages }) => sales + refunds + voyages > 0).reverse()}
          rowKey={({ date }) => date}
          columns={[{ title: t('day'), cell: ({ date }) => format.date(date) }, ...columns]}
        />
      </Panel>
    </>
  );
}
