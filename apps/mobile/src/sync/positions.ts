import { type PositionReport, positionReport, sendPosition } from '@river-ferry/contract/captains';
import { Unreachable } from '@river-ferry/contract/client';
import { isRefusal } from '@river-ferry/contract/refusal';
import { POSITION_INTERVAL } from '@river-ferry/domain/captain';
import { SECOND } from '@river-ferry/domain/time';
import type { Account } from './account.ts';
import { captainResource, isOnDuty } from './resources/captain.ts';
import { feedResource } from './resources/feed.ts';

/** A fix that comes this much early still goes out: waiting for the next could double the gap. */
const JITTER = SECOND / 2;
/** No event tells a boat that it has sailed into an order's range. */
const REPORTS_PER_FEED = 3;

/**
 * Gives what to call with every fix. It sends one in 5 s while the captain is on duty, and drops the rest and any that
 * can't be sent. It keeps no timer, because Android stops timers when the screen goes off.
 */
export function positionSender(account: Account): (fix: PositionReport) => Promise<void> {
  const { link, ports } = account;
  const [captain, feed] = [account.open(captainResource), account.open(feedResource)];
  let [sentAt, reports, isSending] = [-Infinity, 0, false];

  return async (fix) => {
    const now = ports.clock.now();
    if (isSending || Math.abs(now - sentAt) < POSITION_INTERVAL - JITTER || !isOnDuty(captain.view().data)) return;
    [sentAt, isSending] = [now, true];
    try {
      if (!link.isOnline) return void link.probe();
      await account.report(positionReport, fix, (api) => api(sendPosition, { body: fix }));
      if (++reports % REPORTS_PER_FEED === 0 || feed.view().data?.obstacle === 'no_position') feed.invalidate();
    } catch (error) {
      if (!(error instanceof Unreachable || isRefusal(error))) ports.onError(error);
    } finally {
      isSending = false;
    }
  };
}
