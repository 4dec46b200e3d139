import type { setPresence } from '@river-ferry/contract/captains';
import type { ParsedRequestOf, ReplyOf } from '@river-ferry/contract/route';
import type { Tx } from '../../infra/scope.ts';
import {
  captainView,
  lockCaptain,
  readCaptain,
  requireVerified,
  savePosition,
  updateCaptain,
} from '../captains/index.ts';
import { voidOffersOf } from './offers.ts';

export async function changePresence(
  tx: Tx,
  captainId: string,
  { online, lat, lon, heading }: ParsedRequestOf<typeof setPresence>['body'],
): Promise<ReplyOf<typeof setPresence>> {
  const before = await lockCaptain(tx, captainId);
  if (online) requireVerified(before);
  if (online !== before.online) await updateCaptain(tx, before, { online });
  if (!online) await voidOffersOf(tx, captainId);
  if (lat !== undefined && lon !== undefined) await savePosition(tx, captainId, { lat, lon, heading });

  const captain = await readCaptain(tx, captainId);
  const { position } = captain;
  return { online, lat: position?.lat ?? null, lon: position?.lon ?? null, captain: captainView(tx, captain) };
}
