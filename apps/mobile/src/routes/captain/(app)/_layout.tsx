import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ListDownloads, UndoOutcomes } from '../../../features/boarding/index.ts';
import { Duty } from '../../../features/captain/index.ts';
import { OfferOutcomes } from '../../../features/captain-orders/index.ts';
import { Notices } from '../../../features/notifications/index.ts';
import { StockKeeper } from '../../../features/selling/index.ts';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

/** Everything in this folder needs a signed-in user. Work that must go on whatever the screen is mounted here. */
export default function SignedIn(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ListDownloads />
      <UndoOutcomes />
      <Duty />
      <OfferOutcomes />
      <StockKeeper />
      <Notices app="captain" />
    </>
  );
}
