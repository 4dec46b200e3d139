import { SOCKET_PATH } from '@river-ferry/contract/realtime';
import type { DeviceClock, Ports } from './ports.ts';

type WebSocketClass = new (url: string) => WebSocket;

/** HTTP and the socket through the standard APIs, which phones, browsers and Node share. */
export function networkPorts(serverUrl: string, WebSocket: WebSocketClass): Pick<Ports, 'http' | 'openSocket'> {
  return {
    http: ({ url, method, headers, body }, signal) =>
      fetch(serverUrl + url, { method, headers, body: body as BodyInit | undefined, signal }),
    openSocket(listener) {
      const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
      socket.onopen = () => listener.onOpen();
      socket.onmessage = ({ data }) => listener.onMessage(String(data));
      socket.onclose = ({ code }) => listener.onClose(code);
      // A close always follows, and Node treats an error with no listener as a crash.
      socket.onerror = () => undefined;
      return { send: (text) => socket.send(text), close: () => socket.close() };
    },
  };
}

export function timersOn(now: () => number): DeviceClock {
  return {
    now,
    after(delay, run) {
      const timer = setTimeout(run, delay);
      return () => clearTimeout(timer);
    },
  };
}
