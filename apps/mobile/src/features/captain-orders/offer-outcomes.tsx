import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useResource } from '../../data/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import { feedResource } from '../../sync/resources/feed.ts';
import { showToast } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

function Watch({ wonId }: { wonId?: string }): null {
  const pathname = usePathname();
  const feed = useResource(feedResource).data;
  const before = useRef({ wonId, bidOn: [] as string[] });

  // Only a captain who is looking at orders is taken to the ride. Anywhere else the notification does it.
  const openRide = useEffectEvent((id: string) => {
    if (pathname === '/orders') router.push(`/order/${id}`);
    else if (/^\/order\/[^/]+$/.test(pathname) && pathname !== `/order/${id}`) router.replace(`/order/${id}`);
  });
  useEffect(() => {
    if (wonId && wonId !== before.current.wonId) openRide(wonId);
    before.current.wonId = wonId;
  }, [wonId]);

  const tellOfLoss = useEffectEvent((ids: string[]) => {
    if (ids.some((id) => pathname !== `/order/${id}`)) showToast(useTexts.now('lostToast'), { tone: 'info' });
  });
  useEffect(() => {
    const items = feed?.items ?? [];
    if (feed?.obstacle === null)
      tellOfLoss(before.current.bidOn.filter((id) => !items.some((order) => order.id === id)));
    before.current.bidOn = items.filter(({ offer }) => offer?.status === 'sent').map(({ id }) => id);
  }, [feed]);

  return null;
}

/** Tells a captain who is online what became of their offers, whatever the screen. */
export function OfferOutcomes(): ReactElement | null {
  const captain = useResource(captainResource).data;
  if (!captain?.online) return null;
  return <Watch wonId={captain.activeRide?.kind === 'taxi' ? captain.activeRide.id : undefined} />;
}
