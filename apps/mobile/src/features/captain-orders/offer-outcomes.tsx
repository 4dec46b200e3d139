import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useResource } from '../../data/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import { feedResource } from '../../sync/resources/feed.ts';

function Watch({ wonId }: { wonId?: string }): null {
  const pathname = usePathname();
  // Kept fresh on every screen, so that an order can be bid on in the next dead zone.
  useResource(feedResource);
  const before = useRef(wonId);

  // Only a captain who is looking at orders is taken to the ride. Anywhere else the notification does it.
  const openRide = useEffectEvent((id: string) => {
    if (pathname === '/orders') router.push(`/order/${id}`);
    else if (/^\/order\/[^/]+$/.test(pathname) && pathname !== `/order/${id}`) router.replace(`/order/${id}`);
  });
  useEffect(() => {
    if (wonId && wonId !== before.current) openRide(wonId);
    before.current = wonId;
  }, [wonId]);

  return null;
}

/** Takes a captain who is online to the ride that they have won. A notification tells of an offer that lost. */
export function OfferOutcomes(): ReactElement | null {
  const captain = useResource(captainResource).data;
  if (!captain?.online) return null;
  return <Watch wonId={captain.activeRide?.kind === 'taxi' ? captain.activeRide.id : undefined} />;
}
