import { useLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** A site's origin, or the app's own scheme. Every slash after it goes too, so the rest can't name another host. */
const BEFORE_PATH = /^(https?:\/\/[^/?#]*|[\w.+-]+:)\/*/;

/** Keeps a link that was opened while signed out, and follows it once the user has been let in. */
export function useWaitingLink(isAdmitted: boolean): void {
  const url = useLinkingURL();
  const isHome = usePathname() === '/';
  const waiting = useRef<string | null>(null);

  const keep = useEffectEvent((link: string) => {
    const path = link.replace(BEFORE_PATH, '/');
    if (!isAdmitted && /^\/(?!sign-in)\w/.test(path)) waiting.current = path;
  });
  useEffect(() => void (url && keep(url)), [url]);

  useEffect(() => {
    if (!isAdmitted || !isHome || !waiting.current) return;
    router.push(waiting.current);
    waiting.current = null;
  }, [isAdmitted, isHome]);
}
