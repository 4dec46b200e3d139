import { Box, Button, LinearProgress, Stack, Typography } from '@mui/material';
import type { ImportProgress, ImportResult } from '@river-ferry/contract/office/imports';
import type { ReactNode } from 'react';
import { ActionBar, Failure, useLanguage } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

interface SaveBarProps {
  preview: ImportResult;
  isCurrent: boolean;
  isSaving: boolean;
  progress: ImportProgress | null;
  error: unknown;
}

function Progress({ progress }: Pick<SaveBarProps, 'progress'>): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const [done = '', total = ''] = [progress?.done, progress?.total].map((count) => count?.toLocaleString(language));
  return (
    <Box flex="1 1 200px">
      <Typography variant="body2" mb={0.5}>
        {progress ? t('progress', { done, total }) : t('saving')}
      </Typography>
      <LinearProgress
        aria-label={t('saving')}
        variant={progress ? 'determinate' : 'indeterminate'}
        value={progress ? (100 * progress.done) / progress.total : undefined}
      />
    </Box>
  );
}

export function SaveBar({ preview, isCurrent, isSaving, progress, error }: SaveBarProps): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const count = preview.counts.new + preview.counts.changed;
  // Until a feed's fares are given, nobody can tell whether its saved voyages change.
  const isIdle = count + preview.removedCount === 0 && !preview.needs.includes('fares');
  const [label, told] =
    preview.removedCount > 0 ? (['saveRemovals', preview.removedCount] as const) : (['save', count] as const);
  const obstacle = preview.problemCount > 0 ? t('hasProblems') : isIdle && t('nothingToSave');
  return (
    <ActionBar isPinned={!obstacle}>
      <Failure error={error} />
      <Stack direction="row" gap={2} alignItems="center" justifyContent="flex-end" flexWrap="wrap">
        {isSaving ? (
          <Progress progress={progress} />
        ) : (
          <Typography role="status" color="text.secondary" flex="1 1 200px" px={0.5}>
            {isCurrent ? obstacle || t('notSavedYet') : t('reading')}
          </Typography>
        )}
        <Button type="submit" variant="contained" disabled={isSaving || !isCurrent || Boolean(obstacle)}>
          {told > 0 ? t(label, { count: told, total: told.toLocaleString(language) }) : t('saveNothing')}
        </Button>
      </Stack>
    </ActionBar>
  );
}
