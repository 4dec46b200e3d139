import type { HttpRequest, HttpResponse, Transport } from '@river-ferry/contract/client';
import type { DeviceClock, Socket, SocketListener } from '../ports.ts';

const ABNORMAL_CLOSURE = 1006;

interface Gateway {
  accept(wire: { bufferedAmount: number; send(text: string): void; close(code: number): void; terminate(): void }): {
    receive(text: string): void;
    end(): void;
  };
  settled(): Promise<void>;
}

/** What a phone needs of a server in the same process. The server's test world and its instances fit. */
export interface TestServer {
  transport: Transport;
  server: { getDecorator<Value>(name: string): Value };
}

/** `hanging` shows a signal and carries nothing. `portal` answers every request with a Wi-Fi login page. */
export type Signal = 'up' | 'down' | 'hanging' | 'portal';

/** What happens to one request. Delays are in milliseconds of the injected clock. */
export interface Fault {
  lose?: 'request' | 'reply';
  /** The server gets it twice at once. */
  repeat?: boolean;
  delayRequest?: number;
  delayReply?: number;
  /** Something on the way answers with this status, and the server never sees the request. */
  answer?: number;
}

const never = <Value>(): Promise<Value> => new Promise(() => undefined);

function foreignPage(status: number): HttpResponse {
  const page = '<html><body>Sign in to use the pier Wi-Fi</body></html>';
  return {
    status,
    headers: { get: () => null },
    text: async () => page,
    arrayBuffer: async () => new TextEncoder().encode(page).buffer,
  };
}

/** The way from one phone to the server, with switches for all that can go wrong on it. */
export class TestNetwork {
  /** Every request that the phone has made, oldest first. */
  readonly requests: HttpRequest[] = [];
  server: TestServer;
  signal: Signal = 'up';
  blocksSockets = false;
  faultFor: (request: HttpRequest) => Fault | undefined = () => undefined;
  readonly #clock: DeviceClock;
  readonly #atServer = new Set<Promise<unknown>>();
  readonly #sockets = new Set<() => void>();
  #events = 0;

  constructor(server: TestServer, clock: DeviceClock) {
    this.server = server;
    this.#clock = clock;
  }

  /** Goes up with every request, reply and frame. */
  get events(): number {
    return this.#events;
  }

  /** Spoils the next request whose URL starts so. */
  spoilNext(url: string, fault: Fault): void {
    const earlier = this.faultFor;
    this.faultFor = (request) => {
      if (!request.url.startsWith(url)) return earlier(request);
      this.faultFor = earlier;
      return fault;
    };
  }

  cutSockets(): void {
    for (const cut of [...this.#sockets]) cut();
  }

  /** Resolves when the server has dealt with all that has reached it. */
  async settled(): Promise<void> {
    await Promise.allSettled([...this.#atServer, this.#gateway().settled()]);
  }

  async http(request: HttpRequest): Promise<HttpResponse> {
    this.requests.push(request);
    this.#events++;
    if (this.signal === 'hanging') return never();
    if (this.signal === 'portal') return foreignPage(200);
    const fault: Fault = this.signal === 'down' ? { lose: 'request' } : (this.faultFor(request) ?? {});
    if (fault.answer) return foreignPage(fault.answer);
    if (fault.delayRequest) await this.#wait(fault.delayRequest);
    if (fault.lose === 'request') throw new TypeError('Network request failed');
    const [response] = await Promise.all([this.#deliver(request), fault.repeat && this.#deliver(request)]);
    if (fault.delayReply) await this.#wait(fault.delayReply);
    if (fault.lose === 'reply') throw new TypeError('Network request failed');
    return response;
  }

  openSocket(listener: SocketListener): Socket {
    const carry = (deliver: () => void): void => {
      this.#events++;
      if (this.signal === 'up') queueMicrotask(deliver);
    };
    if (this.blocksSockets || this.signal !== 'up') {
      if (this.signal !== 'hanging') queueMicrotask(() => listener.onClose(ABNORMAL_CLOSURE));
      return { send: () => undefined, close: () => undefined };
    }
    const close = (code = ABNORMAL_CLOSURE): void => {
      if (!this.#sockets.delete(close)) return;
      connection.end();
      if (this.signal !== 'hanging') queueMicrotask(() => listener.onClose(code));
    };
    const connection = this.#gateway().accept({
      bufferedAmount: 0,
      send: (text) => carry(() => listener.onMessage(text)),
      close: (code) => queueMicrotask(() => close(code)),
      terminate: close,
    });
    this.#sockets.add(close);
    carry(() => listener.onOpen());
    return { send: (text) => carry(() => connection.receive(text)), close: () => close() };
  }

  #gateway(): Gateway {
    return this.server.server.getDecorator<Gateway>('gateway');
  }

  #wait(delay: number): Promise<void> {
    return new Promise((resolve) => this.#clock.after(delay, resolve));
  }

  #deliver(request: HttpRequest): Promise<HttpResponse> {
    this.#events++;
    const reply = this.server.transport(request).finally(() => {
      this.#atServer.delete(reply);
      this.#events++;
    });
    this.#atServer.add(reply);
    return reply;
  }
}
