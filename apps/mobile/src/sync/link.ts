import { type Api, createApi, type HttpRequest, type HttpResponse } from '@river-ferry/contract/client';
import { SERVER_TIME_HEADER } from '@river-ferry/contract/route';
import { getReady, ServiceInfo } from '@river-ferry/contract/service';
import { UPGRADE_REQUIRED } from '@river-ferry/contract/versions';
import { type Instant, MINUTE, SECOND } from '@river-ferry/domain/time';
import { z } from 'zod';
import type { Ports } from './ports.ts';
import { defineSetting, type Settings } from './settings.ts';
import { Signal } from './signal.ts';
import { SureTime } from './sure-time.ts';
import { Backoff } from './timers.ts';

const ANSWER_LIMIT = 20 * SECOND;
const DOWNLOAD_LIMIT = 2 * MINUTE;
/** Extra time for each byte sent: enough for a link of 32 kbit/s. */
const TIME_PER_BYTE = 0.25;
/** A request with no answer after this long makes us ask whether the server is there at all. */
const SUSPICIOUS_AFTER = 3 * SECOND;
const PROBE_LIMIT = 6 * SECOND;
const LONGEST_BETWEEN_PROBES = 10 * SECOND;
/** Smaller differences are only the link's latency. */
const SKEW_TOLERANCE = SECOND;

const skewSetting = defineSetting({ name: 'clock-skew', schema: z.number(), initial: 0, scope: 'device' });

export const serviceSetting = defineSetting({
  name: 'service',
  schema: ServiceInfo.omit({ now: true })
    .extend({ mode: ServiceInfo.shape.mode.catch('serve') })
    .nullable(),
  initial: null,
  scope: 'device',
});

/** The way to the server: requests with time limits, the server's clock, and whether it answers. */
export class Link {
  readonly onlineChanged = new Signal<boolean>();
  readonly outdatedChanged = new Signal();
  readonly clockChanged = new Signal();
  readonly #ports: Ports;
  readonly #settings: Settings;
  readonly #reprobe: Backoff;
  readonly #probeApi: Api;
  readonly #sureTime: SureTime;
  #isOnline = true;
  #isOutdated = false;
  #isClosed = false;
  #answers = 0;
  #probing: Promise<void> | null = null;

  constructor(ports: Ports, settings: Settings) {
    this.#ports = ports;
    this.#settings = settings;
    this.#sureTime = new SureTime(ports, settings, this.now());
    this.#reprobe = new Backoff(ports, LONGEST_BETWEEN_PROBES);
    this.#probeApi = createApi({ transport: (request) => this.#exchange(request, PROBE_LIMIT), token: () => null });
  }

  /** True until shown otherwise. Only our own server's silence counts, whatever the phone says of its signal. */
  get isOnline(): boolean {
    return this.#isOnline;
  }

  /** The server no longer serves this version. The app then works as it does offline, until it is updated. */
  get isOutdated(): boolean {
    return this.#isOutdated;
  }

  /** The server's time, as well as this phone can tell. */
  readonly now = (): Instant => this.#ports.clock.now() + this.#settings.get(skewSetting);

  /** `now`, unless the phone's clock may have jumped ahead. */
  sureNow(): Instant {
    return this.#sureTime.atMost(this.now());
  }

  api(token: string | null): Api {
    return createApi({ transport: (request) => this.#send(request), token: () => token });
  }

  /** `mostAge` is how long ago the server may have read its clock. A slow reply must not set a right clock back. */
  noteServerTime(serverNow: Instant, mostAge = 0): void {
    if (Number.isFinite(serverNow)) this.#sureTime.noteServerTime(serverNow);
    const ahead = this.now() - serverNow;
    if (!(ahead < -SKEW_TOLERANCE || ahead > mostAge + SKEW_TOLERANCE)) return;
    this.#settings.set(skewSetting, serverNow - this.#ports.clock.now()).catch(this.#ports.onError);
    this.clockChanged.emit();
  }

  /** Asks the server whether it is there. Any doubt leads here; only the answer changes `isOnline`. */
  probe(): Promise<void> {
    if (this.#isClosed) return Promise.resolve();
    this.#probing ??= this.#askServer().finally(() => {
      this.#probing = null;
    });
    return this.#probing;
  }

  /** The phone's network changed, so a probe that is already under way proves nothing. */
  async probeAfresh(): Promise<void> {
    await this.#probing;
    await this.probe();
  }

  close(): void {
    this.#isClosed = true;
    this.#reprobe.clear();
  }

  async #askServer(): Promise<void> {
    const answersBefore = this.#answers;
    try {
      const { now: _, ...service } = await this.#probeApi(getReady);
      this.#settings.set(serviceSetting, service).catch(this.#ports.onError);
    } catch {
      // A server that is still starting has answered, and so has one that took another request meanwhile.
      if (this.#isClosed || this.#answers > answersBefore) return;
      this.#setOnline(false);
      this.#reprobe.retry(() => void this.probe());
    }
  }

  async #send(request: HttpRequest): Promise<HttpResponse> {
    const uploadTime = Math.round((request.body?.length ?? 0) * TIME_PER_BYTE);
    const stopWatching = this.#ports.clock.after(SUSPICIOUS_AFTER + uploadTime, () => void this.probe());
    try {
      const response = await this.#exchange(request, ANSWER_LIMIT + uploadTime);
      if (!isOurAnswer(response)) void this.probe();
      return response;
    } catch (error) {
      void this.probe();
      throw error;
    } finally {
      stopWatching();
    }
  }

  async #exchange(request: HttpRequest, limit: number): Promise<HttpResponse> {
    if (this.#isClosed) throw new Error('The app has stopped');
    const abort = new AbortController();
    const sentAt = this.#ports.clock.now();
    const response = await this.#within(limit, abort, this.#ports.http(request, abort.signal));
    if (isOurAnswer(response) && !this.#isClosed) {
      // The phone's clock may have been changed meanwhile.
      const roundTrip = Math.max(0, Math.min(limit, this.#ports.clock.now() - sentAt));
      this.noteServerTime(Number(response.headers.get(SERVER_TIME_HEADER)), roundTrip);
      this.#noteAnswer(response.status === UPGRADE_REQUIRED);
    }
    return {
      status: response.status,
      headers: response.headers,
      text: () => this.#within(DOWNLOAD_LIMIT, abort, response.text()),
      arrayBuffer: () => this.#within(DOWNLOAD_LIMIT, abort, response.arrayBuffer()),
    };
  }

  #within<Result>(limit: number, abort: AbortController, work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancel = this.#ports.clock.after(limit, () => {
        reject(new Error(`No answer in ${limit} ms`));
        abort.abort();
      });
      work.then(resolve, reject).finally(cancel);
    });
  }

  #noteAnswer(isOutdated: boolean): void {
    if (this.#isOutdated !== isOutdated) {
      this.#isOutdated = isOutdated;
      this.outdatedChanged.emit();
    }
    if (isOutdated) {
      if (!this.#reprobe.isSet) this.#reprobe.retry(() => void this.probe());
    } else {
      this.#answers++;
      this.#reprobe.reset();
    }
    this.#setOnline(!isOutdated);
  }

  #setOnline(isOnline: boolean): void {
    if (this.#isOnline === isOnline) return;
    this.#isOnline = isOnline;
    this.onlineChanged.emit(isOnline);
  }
}

/** A captive portal answers too, but without our header. */
function isOurAnswer(response: HttpResponse): boolean {
  return response.headers.get(SERVER_TIME_HEADER) !== null;
}
