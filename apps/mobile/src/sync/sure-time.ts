import { HOUR, type Instant, MINUTE } from '@river-ferry/domain/time';
import { z } from 'zod';
import type { Ports } from './ports.ts';
import { defineSetting, type Settings } from './settings.ts';

/** How much of the clock's word is taken unproved, for the time that the app was closed or asleep. */
const TAKEN_ON_TRUST = 12 * HOUR;
const SAVED_EVERY = 10 * MINUTE;

const provedSetting = defineSetting({
  name: 'proved-time',
  schema: z.number().nullable(),
  initial: null,
  scope: 'device',
});

/**
 * The time for what can't be taken back, such as deleting saved data with no signal to fetch it again. A phone's clock
 * can jump, so this follows the server's last word and the time that the app has run since.
 */
export class SureTime {
  readonly #ports: Ports;
  readonly #settings: Settings;
  #proved: { at: Instant; uptime: number };

  constructor(ports: Ports, settings: Settings, guess: Instant) {
    this.#ports = ports;
    this.#settings = settings;
    this.#proved = { at: settings.get(provedSetting) ?? guess, uptime: ports.uptime() };
  }

  noteServerTime(serverNow: Instant): void {
    this.#proved = { at: serverNow, uptime: this.#ports.uptime() };
    this.#save(serverNow);
  }

  /** The phone's best guess of the time, held back where it runs too far ahead of what is proved. */
  atMost(guess: Instant): Instant {
    const proved = this.#proved.at + this.#ports.uptime() - this.#proved.uptime;
    this.#save(proved);
    return Math.min(guess, proved + TAKEN_ON_TRUST);
  }

  #save(proved: Instant): void {
    const saved = this.#settings.get(provedSetting);
    if (saved === null || Math.abs(proved - saved) >= SAVED_EVERY)
      this.#settings.set(provedSetting, proved).catch(this.#ports.onError);
  }
}
