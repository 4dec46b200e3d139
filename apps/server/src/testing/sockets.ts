import { once } from 'node:events';
import { type ClientFrame, ServerFrame, SOCKET_PATH } from '@river-ferry/contract/realtime';
import type { TopicEvent } from '@river-ferry/contract/topics';
import { WebSocket } from 'ws';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

/** A real WebSocket to a listening server. It ends when the server stops. */
export interface TestSocket {
  wire: WebSocket;
  /** All that has arrived, but for answers to `sync`. */
  frames: ServerFrame[];
  /** Gives the close code. */
  closed: Promise<number>;
  framesOf<Type extends ServerFrame['type']>(type: Type): FrameOf<Type>[];
  send(frame: ClientFrame): void;
  /** Resolves once the server has dealt with all that came before, so that a test can assert that nothing came. */
  sync(): Promise<void>;
  /** Gives the topics that were granted. */
  subscribe(...topics: string[]): Promise<string[]>;
  eventsOn(topic: string): Promise<TopicEvent[]>;
}

/** With a token it also says hello, and rejects if that is refused. */
export async function openSocket(origin: string, token?: string): Promise<TestSocket> {
  const wire = new WebSocket(origin.replace(/^http/, 'ws') + SOCKET_PATH);
  const frames: ServerFrame[] = [];
  const awaitingPong: (() => void)[] = [];
  const closed = new Promise<number>((resolve) => wire.once('close', resolve));
  wire.on('message', (data) => {
    const frame = ServerFrame.parse(JSON.parse(data.toString()));
    if (frame.type === 'pong') awaitingPong.shift()?.();
    else frames.push(frame);
  });

  const socket: TestSocket = {
    wire,
    frames,
    closed,
    framesOf: <Type>(type: Type) => frames.filter((frame): frame is FrameOf<Type> => frame.type === type),
    send: (frame) => wire.send(JSON.stringify(frame)),
    sync: () =>
      new Promise((resolve, reject) => {
        awaitingPong.push(resolve);
        closed.then((code) => reject(new Error(`Closed with ${code} after ${JSON.stringify(frames.at(-1))}`)));
        socket.send({ type: 'ping' });
      }),
    async subscribe(...topics) {
      const before = frames.length;
      socket.send({ type: 'subscribe', topics });
      await socket.sync();
      return frames.slice(before).flatMap((frame) => (frame.type === 'subscribed' ? frame.topics : []));
    },
    async eventsOn(topic) {
      await socket.sync();
      return socket.framesOf('event').flatMap((frame) => (frame.topic === topic ? [frame.event] : []));
    },
  };

  await once(wire, 'open');
  if (token !== undefined) {
    socket.send({ type: 'hello', token });
    await socket.sync();
  }
  return socket;
}
