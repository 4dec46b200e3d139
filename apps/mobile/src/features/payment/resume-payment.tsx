import { DAY } from '@river-ferry/domain/time';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { defineSetting, usePhone } from '../../data/index.ts';
import { noteShownPath } from './return-link.ts';

/** After this long, whoever opens the app has come for something else. */
const RESUMES_FOR = DAY;

const paymentOnScreen = defineSetting({
  name: 'payment.onScreen',
  schema: z.object({ path: z.string(), since: z.number() }).nullable(),
  initial: null,
});

/** Notes the payment screen while it waits. Leaving it erases the note; being killed in the bank app doesn't. */
export function useComeBackHere(path: string, isWaiting: boolean): void {
  const { settings, link } = usePhone();
  useEffect(() => {
    if (!isWaiting) return;
    void settings.set(paymentOnScreen, { path, since: link.now() });
    return () => void settings.set(paymentOnScreen, null);
  }, [settings, link, path, isWaiting]);
}

/** Mounted once beside the signed-in screens: reopens the payment that the app was showing when it was killed. */
export function ResumePayment(): null {
  const { settings, link } = usePhone();
  const pathname = usePathname();
  const [left] = useState(() => settings.get(paymentOnScreen));
  const resume = useEffectEvent(() => {
    if (!left || settings.get(paymentOnScreen) !== left) return;
    // The provider's link may have opened the payment already, and the next start must not open it again.
    if (pathname === '/' || pathname === left.path) void settings.set(paymentOnScreen, null);
    if (pathname === '/' && link.now() - left.since < RESUMES_FOR) router.push(left.path);
  });
  useEffect(() => {
    noteShownPath(pathname);
    return () => noteShownPath(undefined);
  }, [pathname]);
  useEffect(() => resume(), []);
  return null;
}
