import { PUSH_CHANNEL } from '@river-ferry/contract/push';
import { SECOND } from '@river-ferry/domain/time';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Logger } from 'pino';
import { Agent, type Dispatcher } from 'undici';
import type { PushOutcome, PushSender } from './push-sender.ts';

interface ExpoSettings {
  accessToken?: string;
  httpAgent?: Dispatcher;
  timeout?: number;
}

export function createExpoPush(
  { accessToken, httpAgent = new Agent(), timeout = 10 * SECOND }: ExpoSettings,
  log: Logger,
): PushSender {
  // The SDK would wait five minutes, and by then the job's lease is over and another worker has sent the push again.
  const impatient = httpAgent.compose(
    (dispatch) => (request, handler) =>
      dispatch({ ...request, headersTimeout: timeout, bodyTimeout: timeout }, handler),
  );
  const expo = new Expo({ accessToken, httpAgent: impatient });

  function errorOf(answer: ExpoPushTicket | ExpoPushReceipt | undefined): string | null {
    if (answer?.status !== 'error') return null;
    const error = answer.details?.error ?? 'Unknown';
    // Only the code: Expo's message quotes the token.
    if (error !== 'DeviceNotRegistered') log.error({ error }, 'Expo did not deliver a push');
    return error;
  }

  return {
    async send({ tokens, title, body, path, lifeSeconds: ttl }) {
      // Each is about a boat that won't wait, so none may be held back until a sleeping phone wakes.
      const tickets = await expo.sendPushNotificationsAsync([
        { to: tokens, title, body, data: { path }, ttl, priority: 'high', sound: 'default', channelId: PUSH_CHANNEL },
      ]);
      const errors = tickets.map(errorOf);
      if (errors.every((error) => error === 'MessageRateExceeded')) throw new Error('Expo asks us to slow down');

      const outcome: PushOutcome = { accepted: {}, deadTokens: [] };
      for (const [index, token] of tokens.entries()) {
        const ticket = tickets[index];
        if (ticket?.status === 'ok') outcome.accepted[ticket.id] = token;
        if (errors[index] === 'DeviceNotRegistered') outcome.deadTokens.push(token);
      }
      return outcome;
    },

    async findDeadTokens(accepted) {
      const receipts = await expo.getPushNotificationReceiptsAsync(Object.keys(accepted));
      return Object.entries(accepted).flatMap(([id, token]) =>
        errorOf(receipts[id]) === 'DeviceNotRegistered' ? token : [],
      );
    },
  };
}
