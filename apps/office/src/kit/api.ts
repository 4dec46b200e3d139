import { type Api, createApi } from '@river-ferry/contract/client';
import type { PlainApi } from '@river-ferry/contract/commands';
import type { FileReply } from '@river-ferry/contract/route';
import { type Instant, MINUTE, SECOND } from '@river-ferry/domain/time';

const TOKEN_KEY = 'office.token';
/** Long enough for the largest import. */
const TIME_LIMIT = 3 * MINUTE;
/** A queue waits at the window. Giving up early is safe, since the server is then asked what became of the command. */
const COMMAND_TIME_LIMIT = 20 * SECOND;

export const sessionToken = {
  get: (): string | null => localStorage.getItem(TOKEN_KEY),
  set: (token: string): void => localStorage.setItem(TOKEN_KEY, token),
  clear: (): void => localStorage.removeItem(TOKEN_KEY),
};

/** Fires `ended` when the server no longer accepts the session. */
export const sessionEvents = new EventTarget();

let clockSkew = 0;

/** The server's clock, which in the demo is not the wall clock. */
export function serverNow(): Instant {
  return Date.now() + clockSkew;
}

function apiWithin(timeLimit: number): Api {
  return createApi({
    async transport({ url, method, headers, body }) {
      const signal = AbortSignal.timeout(timeLimit);
      const response = await fetch(url, { method, headers, body: body as BodyInit | undefined, signal });
      if (response.status === 401) sessionEvents.dispatchEvent(new Event('ended'));
      return response;
    },
    token: sessionToken.get,
    onServerTime(now) {
      clockSkew = now - Date.now();
    },
  });
}

/** For the command sender alone. */
export const commandApi = apiWithin(COMMAND_TIME_LIMIT);

export const api: PlainApi = apiWithin(TIME_LIMIT);

export function downloadFile({ bytes, contentType, fileName }: FileReply): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: contentType }));
  link.download = fileName ?? '';
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
