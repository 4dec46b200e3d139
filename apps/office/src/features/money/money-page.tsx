import { Button, TextField } from '@mui/material';
import {
  exportLedger,
  getReport,
  MAX_REPORT_DAYS,
  type Report,
  Span,
  type Figures as Sums,
} from '@river-ferry/contract/office/reports';
import { addDays, isoUtc } from '@river-ferry/domain/time';
import { useMutation } from '@tanstack/react-query';
import { ChartColumn, Download } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  api,
  type Column,
  downloadFile,
  Empty,
  Failure,
  Figures,
  FormRow,
  Loaded,
  onOwnClock,
  Page,
  Panel,
  serverNow,
  Table,
  useFormat,
  useLanguage,
  useRead,
  useSearchParam,
} from '../../kit/index.ts';
import { DayChart } from './day-chart.tsx';
import { useTexts } from './texts.ts';

const FORMATS = ['xlsx', 'csv'] as const;
const USUAL_DAYS = 30;

const loadOf = ({ legsSold, legsOffered }: Sums): number => (legsOffered === 0 ? 0 : (100 * legsSold) / legsOffered);

function ReportView({ report: { total, days, lines } }: { report: Report }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const percent = (value: number): string => `${format.decimal(value, value > 0 && value < 10 ? 1 : 0)}\u00A0%`;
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

export default function MoneyPage(): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const today = onOwnClock(isoUtc(serverNow())).slice(0, 10);
  const [from, setFrom] = useSearchParam('from', addDays(today, 1 - USUAL_DAYS));
  const [to, setTo] = useSearchParam('to', today);
  const isValid = Span.safeParse({ from, to }).success;
  const report = useRead(getReport, { query: { from, to } }, { enabled: isValid, keepPrevious: true });
  const download = useMutation({
    mutationFn: (format: (typeof FORMATS)[number]) =>
      api(exportLedger, { query: { from, to, language, format } }).then(downloadFile),
  });
  const downloads = FORMATS.map((format) => (
    <Button
      key={format}
      variant="outlined"
      startIcon={<Download size={18} />}
      disabled={!isValid}
      loading={download.isPending && download.variables === format}
      onClick={() => download.mutate(format)}
    >
      {t(format)}
    </Button>
  ));
  return (
    <Page title={t('title')} subtitle={report.data && t('zone', { zone: report.data.timeZone })} actions={downloads}>
      <Failure error={download.error} />
      <Panel>
        <FormRow>
          <TextField
            type="date"
            label={t('from')}
            defaultValue={from}
            onChange={(event) => setFrom(event.target.value)}
          />
          <TextField
            type="date"
            label={t('to')}
            defaultValue={to}
            onChange={(event) => setTo(event.target.value)}
            error={!isValid}
            helperText={!isValid && t('badSpan', { max: MAX_REPORT_DAYS })}
          />
        </FormRow>
      </Panel>
      {isValid && <Loaded query={report}>{(data) => <ReportView report={data} />}</Loaded>}
    </Page>
  );
}
