import type { PushSender } from './push-sender.ts';

/** The local version reaches no device, so a notification waits for the app's next launch. */
export const noPush: PushSender = {
  send: () => Promise.resolve({ accepted: {}, deadTokens: [] }),
  findDeadTokens: () => Promise.resolve([]),
};
