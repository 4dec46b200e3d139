import { Alert } from '@mui/material';
import type { RefitOutcome } from '@river-ferry/contract/office/vessels';
import type { ReactNode } from 'react';
import { ConfirmDialog, Failure, type Review, Table, useKitTexts, VoyageName } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function RefitReview({
  preview: { updated, keptCount, kept },
  refusal,
  answer,
}: Review<RefitOutcome>): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  return (
    <ConfirmDialog
      title={t('refitTitle')}
      width="md"
      confirmLabel={kit('save')}
      onConfirm={() => answer(true)}
      onClose={() => answer(false)}
    >
      <Failure error={refusal} />
      {updated > 0 && <Alert severity="success">{t('refitUpdated', { count: updated })}</Alert>}
      {keptCount > 0 && (
        <>
          <Alert severity="warning">{t('refitKept', { count: keptCount })}</Alert>
          <Table
            label={t('refitTitle')}
            rows={kept}
            rowKey={({ id }) => String(id)}
            columns={[
              { title: t('voyage'), cell: (voyage) => <VoyageName voyage={voyage} /> },
              { title: t('takenPlaces'), cell: (voyage) => voyage.missingPlaceIds.join(', ') || t('overCapacity') },
            ]}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
