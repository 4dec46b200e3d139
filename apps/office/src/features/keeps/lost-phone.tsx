import { Alert, Button, Typography } from '@mui/material';
import { giveUpPhone, type VoyageKeep } from '@river-ferry/contract/office/keeps';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog, useCommand } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function LostPhone({ keep: { id } }: { keep: VoyageKeep }): ReactNode {
  const t = useTexts();
  const giveUp = useCommand(giveUpPhone);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button color="error" onClick={() => setIsAsking(true)}>
        {t('lost')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={t('lostTitle')}
          width="sm"
          confirmLabel={t('giveUp')}
          isDestructive
          onConfirm={() => giveUp.mutateAsync({ params: { id }, body: {} })}
          onClose={() => setIsAsking(false)}
        >
          <Typography>{t('lostTerms')}</Typography>
          <Alert severity="warning">{t('lostRisk')}</Alert>
        </ConfirmDialog>
      )}
    </>
  );
}
