import { Alert, AlertTitle, Button, Stack } from '@mui/material';
import type { ImportResult } from '@river-ferry/contract/office/imports';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Link } from 'react-router-dom';
import { Page, useLanguage } from '../../kit/index.ts';
import { type Choices, FIRST_CHOICES } from './choices.ts';
import { Downloads } from './downloads.tsx';
import { type ChosenFile, FilePicker } from './file-picker.tsx';
import { Review } from './review.tsx';
import { useTexts } from './texts.ts';

function Saved({ counts, newVessels, removedCount }: ImportResult): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const number = (count: number): string => count.toLocaleString(language);
  return (
    <Alert severity="success">
      <AlertTitle>{t('saved')}</AlertTitle>
      {t('savedCounts', { added: number(counts.new), changed: number(counts.changed), removed: number(removedCount) })}
      {newVessels.length > 0 && ` ${t('needCrew')}`}
      <Stack direction="row" gap={1} mt={1} flexWrap="wrap">
        <Button component={Link} to="/voyages" variant="outlined">
          {t('openVoyages')}
        </Button>
        {newVessels.length > 0 && (
          <Button component={Link} to="/vessels" variant="outlined">
            {t('openVessels')}
          </Button>
        )}
      </Stack>
    </Alert>
  );
}

export default function ImportPage(): ReactNode {
  const t = useTexts();
  // It outlives a file, so that fares need no retyping once the file is mended.
  const form = useForm<Choices>({ defaultValues: FIRST_CHOICES });
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [outcome, setOutcome] = useState<ImportResult | null>(null);

  function choose(chosen: ChosenFile): void {
    // Leave to change sold voyages, or to remove any, is given for one file only.
    for (const choice of ['changeSold', 'removeMissing', 'addOnly'] as const) form.setValue(choice, false);
    setOutcome(null);
    setFile(chosen);
  }

  function finish(saved: ImportResult): void {
    setOutcome(saved);
    setFile(null);
  }

  return (
    <Page title={t('title')} subtitle={t('subtitle')}>
      {outcome && <Saved {...outcome} />}
      <FilePicker file={file} disabled={form.formState.isSubmitting} onChoose={choose} />
      <FormProvider {...form}>{file && <Review key={file.key} file={file} onSaved={finish} />}</FormProvider>
      {!file && <Downloads />}
    </Page>
  );
}
