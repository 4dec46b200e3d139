import { Alert, AlertTitle } from '@mui/material';
import { type LostCommand, replyOf, Unanswered } from '@river-ferry/contract/command-sender';
import { sellAtWindow } from '@river-ferry/contract/office/window';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { ReactNode } from 'react';
import { useCommands, useErrorText, useLostCommands, useRescue } from '../../kit/index.ts';
import { SoldDialog } from './sold-dialog.tsx';
import { useTexts } from './texts.ts';

export function useLostSale(): LostCommand | undefined {
  return useLostCommands().find(({ path }) => path === sellAtWindow.path);
}

/** Why the last sale failed, or that its outcome is unknown, which also stands after a reload. */
export function SaleFailure({ error }: { error: unknown }): ReactNode {
  const t = useTexts();
  const errorText = useErrorText();
  const lost = useLostSale();
  useRescue(error);
  if (lost && !lost.settlement) {
    return (
      <Alert severity="warning">
        <AlertTitle>{lost.reminder.what}</AlertTitle>
        {t('noAnswer')}
      </Alert>
    );
  }
  if (!error || error instanceof Unanswered) return null;
  if (isRefusal(error, 'done_earlier')) return <Alert severity="warning">{errorText(error)}</Alert>;
  return (
    <Alert severity="error">
      <AlertTitle>{errorText(error)}</AlertTitle>
      {t('notSold')}
    </Alert>
  );
}

/** The tickets and the money of a sale that got no answer and turned out to have gone through. */
export function LateSale(): ReactNode {
  const commands = useCommands();
  const lost = useLostSale();
  const sale = lost && replyOf(sellAtWindow, lost);
  return sale && <SoldDialog isLate sale={sale} change={null} onClose={() => commands.acknowledge(lost.clientId)} />;
}
