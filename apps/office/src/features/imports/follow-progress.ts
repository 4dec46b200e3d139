import { IMPORT_PROGRESS, ImportProgress } from '@river-ferry/contract/office/imports';
import { type ClientFrame, ServerFrame, SOCKET_PATH } from '@river-ferry/contract/realtime';
import { topic } from '@river-ferry/contract/topics';
import { sessionToken } from '../../kit/api.ts';

const PATIENCE_MS = 1000;

/** Runs `work` while listening for its progress. Where the socket doesn't open, the work goes ahead without it. */
export async function followProgress<T>(
  userId: string,
  onProgress: (progress: ImportProgress) => void,
  work: () => Promise<T>,
): Promise<T> {
  const socket = new WebSocket(location.origin.replace(/^http/, 'ws') + SOCKET_PATH);
  const send = (frame: ClientFrame): void => socket.send(JSON.stringify(frame));
  await new Promise<unknown>((ready) => {
    setTimeout(ready, PATIENCE_MS);
    socket.onclose = ready;
    socket.onopen = () => send({ type: 'hello', token: sessionToken.get() ?? '' });
    socket.onmessage = ({ data }) => {
      const frame = ServerFrame.safeParse(JSON.parse(data)).data;
      if (frame?.type === 'ready') send({ type: 'subscribe', topics: [topic('user', userId)] });
      if (frame?.type === 'subscribed') ready(null);
      const event = frame?.type === 'event' ? frame.event : undefined;
      if (event?.kind === 'data' && event.what === IMPORT_PROGRESS) onProgress(ImportProgress.parse(event.data));
    };
  });
  return work().finally(() => socket.close());
}
