import { Alert, Box, Typography } from '@mui/material';
import type { SeasonOutcome } from '@river-ferry/contract/office/lines';
import { MINUTE } from '@river-ferry/domain/time';
import type { ReactNode } from 'react';
import {
  ConfirmDialog,
  Failure,
  FormRow,
  type Review,
  Table,
  useFormat,
  useKitTexts,
  VoyageName,
} from '../../kit/index.ts';
import { RevisionList } from '../revisions/index.ts';
import { useTexts } from './texts.ts';

export function SeasonReview({ preview, refusal, answer }: Review<SeasonOutcome>): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const { revision, keptCount, clashes, clashCount, nextDayWarnings } = preview;
  return (
    <ConfirmDialog
      title={t('reviewTitle')}
      width="md"
      confirmLabel={kit('save')}
      canSubmit={clashCount === 0}
      onConfirm={() => answer(true)}
      onClose={() => answer(false)}
    >
      <Failure error={refusal} />
      <FormRow min={140}>
        {(['added', 'changed', 'removed'] as const).map((what) => (
          <Box key={what} p={2} borderRadius={1} bgcolor="background.default">
            <Typography variant="body2" color="text.secondary">
              {t(what)}
            </Typography>
            <Typography variant="h1" component="p">
              {preview[what]}
            </Typography>
          </Box>
        ))}
      </FormRow>
      {nextDayWarnings.map((stop) => (
        <Alert key={`${stop.name} ${stop.minutes}`} severity="warning">
          {t('nextDay', { pier: format.name(stop), duration: format.duration(stop.minutes * MINUTE) })}
        </Alert>
      ))}
      {clashCount > 0 && (
        <>
          <Alert severity="error">{t('clashes', { count: clashCount })}</Alert>
          <Table
            label={t('clashesWith')}
            rows={clashes}
            rowKey={({ voyage }) => voyage.departAt}
            columns={[
              { title: t('voyage'), cell: ({ voyage }) => <VoyageName voyage={voyage} /> },
              { title: t('clashesWith'), cell: ({ other }) => <VoyageName voyage={other} /> },
            ]}
          />
        </>
      )}
      {keptCount > 0 && <Alert severity="warning">{t('kept', { count: keptCount })}</Alert>}
      {revision.voyages.length > 0 && <RevisionList revision={revision} />}
    </ConfirmDialog>
  );
}
