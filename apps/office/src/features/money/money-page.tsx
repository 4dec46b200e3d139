import { Button, TextField } from '@mui/material';
import { exportLedger, getReport, MAX_REPORT_DAYS, Span } from '@river-ferry/contract/office/reports';
import { addDays, isoUtc, MINUTE, onOwnClock } from '@river-ferry/domain/time';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  api,
  downloadFile,
  Failure,
  FormRow,
  Loaded,
  Page,
  Panel,
  serverNow,
  useLanguage,
  useRead,
  useSearchParam,
  useZoneName,
} from '../../kit/index.ts';
import { ReportView } from './report-view.tsx';
import { useTexts } from './texts.ts';

const FORMATS = ['xlsx', 'csv'] as const;
const USUAL_DAYS = 30;

export default function MoneyPage(): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const zoneName = useZoneName();
  const today = onOwnClock(isoUtc(serverNow())).slice(0, 10);
  const [from, setFrom] = useSearchParam('from', addDays(today, 1 - USUAL_DAYS));
  const [to, setTo] = useSearchParam('to', today);
  const isValid = Span.safeParse({ from, to }).success;
  const report = useRead(
    getReport,
    { query: { from, to } },
    { enabled: isValid, keepPrevious: true, refetchInterval: MINUTE },
  );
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
    <Page
      title={t('title')}
      subtitle={report.data && t('zone', { zone: zoneName(report.data.timeZone) })}
      actions={downloads}
    >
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
