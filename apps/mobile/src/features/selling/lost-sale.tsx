import { urlOf } from '@river-ferry/contract/client';
import { type LostCommand, replyOf } from '@river-ferry/contract/command-sender';
import { sellFreePlaces } from '@river-ferry/contract/pier-sales';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount, useLostCommands } from '../../data/index.ts';
import { Banner, showFailure } from '../../ui/index.ts';
import { SoldSheet } from './sold-sheet.tsx';
import { useTexts } from './texts.ts';

function useLostSale(id: string): LostCommand | undefined {
  return useLostCommands().find(({ url }) => url === urlOf(sellFreePlaces, { params: { id } }));
}

/** Stands from the lost reply until the server answers, also after leaving the screen or a restart. */
export function UnknownSale({ tripId }: { tripId: string }): ReactElement | null {
  const t = useTexts();
  const lost = useLostSale(tripId);
  return lost && !lost.settlement ? <Banner tone="warn" title={lost.reminder.what} message={t('saleUnknown')} /> : null;
}

/** The tickets and the money of a sale that turned out to have gone through. */
export function LateSale({ tripId, onTold }: { tripId: string; onTold(): void }): ReactElement | null {
  const t = useTexts();
  const { commands } = useAccount();
  const isFocused = useIsFocused();
  const lost = useLostSale(tripId);
  if (!isFocused || lost?.settlement?.outcome !== 'done') return null;
  const sold = replyOf(sellFreePlaces, lost);
  function close(): void {
    if (lost) commands.acknowledge(lost.clientId).catch(showFailure);
    onTold();
  }
  if (!sold) return <Banner title={lost.reminder.what} message={lost.reminder.done} onDismiss={close} />;
  return (
    <SoldSheet sold={sold} onClose={close}>
      <Banner title={t('earlierSale')} message={lost.reminder.done} />
    </SoldSheet>
  );
}
