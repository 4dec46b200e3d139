import { getCaptain, positionReport, saveCaptain, sendPosition } from '@river-ferry/contract/captains';
import { SECOND } from '@river-ferry/domain/time';
import type { Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import { lockUser } from '../../infra/once.ts';
import { requireProfile } from '../accounts/index.ts';
import { handleReport } from '../realtime/index.ts';
import { onboard } from './onboarding.ts';
import { relayPosition, savePosition, saveRelayedPositions } from './positions.ts';
import { captainView, findCaptain, readCaptain } from './store.ts';

export { onboard } from './onboarding.ts';
export { positionView, savePosition } from './positions.ts';
export * from './store.ts';

export const positionHandler = handleReport(positionReport, async (app, caller, report) =>
  relayPosition(app, caller.userId, report),
);

export const captainsFeature: Feature = {
  endpoints: [
    handleRead(getCaptain, async (scope, { caller }) => {
      const captain = await findCaptain(scope, caller.userId);
      return { captain: captain && captainView(scope, captain) };
    }),
    handleWrite(
      saveCaptain,
      async (tx, { caller, body }) => {
        requireProfile(caller);
        return captainView(tx, await onboard(tx, caller.userId, body));
      },
      {
        lock: (tx, { caller: { userId } }) => lockUser(tx, { userId }),
        version: async (tx, { caller }) => captainView(tx, await readCaptain(tx, caller.userId)),
      },
    ),
    handleWrite(sendPosition, async (tx, { caller, body }) => {
      await savePosition(tx, caller.userId, body);
      return {};
    }),
  ],
  chores: [{ name: 'save boat positions', every: SECOND / 2, run: saveRelayedPositions }],
};
