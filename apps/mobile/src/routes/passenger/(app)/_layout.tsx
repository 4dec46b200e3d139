import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BoardingReminders, Notices } from '../../../features/notifications/index.ts';
import { ResumePayment } from '../../../features/payment/index.ts';
import { OrderWatch } from '../../../features/taxi/index.ts';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

/** Everything in this folder needs a signed-in user. Work that must go on whatever the screen is mounted here. */
export default function SignedIn(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <Notices app="passenger" />
      <BoardingReminders />
      <ResumePayment />
      <OrderWatch />
    </>
  );
}
