export interface Sms {
  id: string;
  /** E.164. */
  phone: string;
  text: string;
  /** After this it is of no use and should not be delivered. */
  lifeMinutes?: number;
  /** The address of the person who asked for it, for the gateway's fraud checks. */
  address?: string;
}

export interface SmsSender {
  /**
   * Resolves when the message went out or may have: gateways have no idempotency key, so a doubt is never retried.
   * Rejects with `ProviderRefused` when it never will, and with another error when a later try may work.
   */
  send(sms: Sms): Promise<void>;
}
