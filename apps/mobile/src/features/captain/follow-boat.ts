import type { PositionReport } from '@river-ferry/contract/captains';
import { isPositionFresh } from '@river-ferry/domain/captain';
import { startPhone } from '../../data/start-phone.ts';
import { createBoatTracker } from '../../platform/boat-tracker.ts';
import type { Account } from '../../sync/account.ts';
import type { Phone } from '../../sync/phone.ts';
import { positionSender } from '../../sync/positions.ts';
import { captainResource, isOnDuty } from '../../sync/resources/captain.ts';
import { noteAllowed, noteFix, noteProblem } from './boat-state.ts';

interface Watch {
  account: Account;
  send(fix: PositionReport): Promise<void>;
}

let watch: Watch | undefined;

function isFollowed(account: Account): boolean {
  return account.status === 'signed_in' && isOnDuty(account.open(captainResource).view().data);
}

function beginWatch(phone: Phone, account: Account): Watch {
  const captain = account.open(captainResource);
  // With no screen, nothing else would hear that the server has taken the captain offline.
  if (account.userId !== null) captain.hold();
  const stopIfOver = (): void => void (phone.account === account && !isFollowed(account) && boatTracker.stop());
  captain.changed.listen(stopIfOver);
  account.statusChanged.listen(stopIfOver);
  account.revoked.listen(boatTracker.stop);
  return { account, send: positionSender(account) };
}

/** Opens the store if the system woke the app for this, and stops a tracker that has outlived the captain's duty. */
async function currentWatch(): Promise<Watch | null> {
  const phone = await startPhone();
  const { account } = phone;
  await account.open(captainResource).loaded;
  if (phone.account !== account) return null;
  if (!isFollowed(account)) {
    boatTracker.stop();
    return null;
  }
  if (watch?.account !== account) watch = beginWatch(phone, account);
  return watch;
}

export const boatTracker = createBoatTracker({
  async onFix(fix, takenAt) {
    const current = await currentWatch();
    if (!current) return;
    const { link, ports } = current.account;
    // A phone may begin with the last fix that it remembers, from another place. Either clock may have stamped it.
    if (takenAt !== undefined && !isPositionFresh(takenAt, Math.min(link.now(), ports.clock.now()))) return;
    noteFix(fix, link.now());
    await current.send(fix);
  },
  onAllowed: noteAllowed,
  async onProblem(problem) {
    const current = await currentWatch();
    if (current) noteProblem(problem, current.account.link.now());
  },
});
