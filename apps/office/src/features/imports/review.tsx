import { LinearProgress, Stack, Typography } from '@mui/material';
import { type ImportProgress, type ImportResult, importTimetable } from '@river-ferry/contract/office/imports';
import { isRefusal } from '@river-ferry/contract/refusal';
import { figuresOf } from '@river-ferry/contract/shown';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Failure, Panel, useLanguage, useUser, useWrite } from '../../kit/index.ts';
import { type Choices, layoutQuery, previewQuery } from './choices.ts';
import { Effects } from './effects.tsx';
import type { ChosenFile } from './file-picker.tsx';
import { Findings } from './findings.tsx';
import { followProgress } from './follow-progress.ts';
import { SaveBar } from './save-bar.tsx';
import { FeedTerms, RuleTerms } from './terms.tsx';
import { useTexts } from './texts.ts';
import { usePreview } from './use-preview.ts';
import { VoyageList } from './voyage-list.tsx';

/** One file from its preview to its saving. */
export function Review({ file, onSaved }: { file: ChosenFile; onSaved(result: ImportResult): void }): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const user = useUser();
  const form = useFormContext<Choices>();
  const choices = form.watch();
  // The name is only a first guess, which saves reading a feed twice; the server goes by the bytes.
  const [isFeed, setIsFeed] = useState(/\.zip$/i.test(file.name));
  const wanted = previewQuery(choices, isFeed, language);
  const { query, result, isCurrent } = usePreview(file, wanted);
  if (result && isFeed !== (result.kind === 'gtfs')) setIsFeed(!isFeed);

  const write = useWrite(importTimetable);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function save(): Promise<void> {
    if (!result) return;
    const shown = { figures: figuresOf(importTimetable, result) };
    const request = { query: { ...wanted, ...(isFeed && layoutQuery(choices)) }, body: file.bytes, shown };
    setProgress(null);
    await followProgress(user.id, setProgress, () => write.mutateAsync(request)).then(
      onSaved,
      () => void query.refetch(),
    );
  }

  // What becomes of a saved voyage has a list of its own.
  const warnings = result?.warnings.filter(({ code }) => !/^(kept_|missing_(stays|removed|booked))/.test(code)) ?? [];
  const hasDates = Boolean(choices.firstDay || choices.lastDay);
  const hasVoyages = Boolean(result?.voyages.length);
  const total = (count: number): { total: string } => ({ total: count.toLocaleString(language) });
  return (
    <Stack component="form" noValidate gap={2.5} onSubmit={form.handleSubmit(save)}>
      {query.isPending && (
        <Panel>
          <Typography role="status">{t('reading')}</Typography>
          <LinearProgress aria-label={t('reading')} />
        </Panel>
      )}
      <Failure error={query.error} retry={isRefusal(query.error) ? undefined : query.refetch} />
      {result && (
        <>
          <Findings
            severity="error"
            title={t('problems', total(result.problemCount))}
            hint={t('problemsHint')}
            findings={result.problems}
          />
          <Findings severity="warning" title={t('warnings', total(warnings.length))} findings={warnings} />
        </>
      )}
      {isFeed && (hasVoyages || hasDates) && (
        <FeedTerms choices={choices} hasNewVessels={Boolean(result?.newVessels.length)} />
      )}
      {result && hasVoyages && (
        <>
          <Effects preview={result} choices={choices} />
          {result.problemCount === 0 && <RuleTerms isFeed={isFeed} hasOwnRule={choices.hasOwnRule} />}
          <VoyageList preview={result} />
          <SaveBar
            preview={result}
            isCurrent={isCurrent}
            isSaving={form.formState.isSubmitting}
            progress={progress}
            error={write.error}
          />
        </>
      )}
    </Stack>
  );
}
