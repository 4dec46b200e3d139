import type { HttpRequest, HttpResponse } from '@river-ferry/contract/client';

export type Cancel = () => void;

export interface DeviceClock {
  /** The phone's own idea of the time, which may be wrong. */
  now(): number;
  after(delay: number, run: () => void): Cancel;
}

export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the socket could not open. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Everything that the sync layer needs from the world. A phone, a browser and a simulation each bring their own. */
export interface Ports {
  sql: SqlDriver;
  secrets: Secrets;
  clock: DeviceClock;
  /** Milliseconds from some moment of this run. Setting the clock doesn't move it, and it may stand still in sleep. */
  uptime(): number;
  /** From 0 up to 1. */
  random(): number;
  newId(): string;
  http(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse>;
  openSocket(listener: SocketListener): Socket;
  /** A fault in background work, which has no caller to tell. */
  onError(error: unknown): void;
}
