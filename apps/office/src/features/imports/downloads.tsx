import { Button, Stack, Typography } from '@mui/material';
import { exportGtfs, getImportTemplate } from '@river-ferry/contract/office/imports';
import type { FileReply } from '@river-ferry/contract/route';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, downloadFile, Failure, FormRow, Panel, useLanguage } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

interface Offer {
  label: string;
  fetch(): Promise<FileReply>;
}

function DownloadPanel({ title, hint, offers }: { title: string; hint: string; offers: Offer[] }): ReactNode {
  const download = useMutation({ mutationFn: (offer: Offer) => offer.fetch().then(downloadFile) });
  return (
    <Panel title={title}>
      <Typography color="text.secondary">{hint}</Typography>
      <Stack direction="row" gap={1} flexWrap="wrap">
        {offers.map((offer) => (
          <Button
            key={offer.label}
            variant="outlined"
            startIcon={<Download size={18} />}
            loading={download.isPending && download.variables.label === offer.label}
            onClick={() => download.mutate(offer)}
          >
            {offer.label}
          </Button>
        ))}
      </Stack>
      <Failure error={download.error} />
    </Panel>
  );
}

export function Downloads(): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const templates: Offer[] = [
    { label: t('templateXlsx'), fetch: () => api(getImportTemplate, { query: { language, format: 'xlsx' } }) },
    { label: t('templateCsv'), fetch: () => api(getImportTemplate, { query: { language, format: 'csv' } }) },
  ];
  return (
    <FormRow min={320}>
      <DownloadPanel title={t('sheetTitle')} hint={t('sheetHint')} offers={templates} />
      <DownloadPanel
        title={t('exportTitle')}
        hint={t('exportHint')}
        offers={[{ label: t('export'), fetch: () => api(exportGtfs) }]}
      />
    </FormRow>
  );
}
