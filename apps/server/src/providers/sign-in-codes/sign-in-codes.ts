import type { Language } from '@river-ferry/contract/fields';

/** Where one-time codes come from and how they reach a phone. */
export interface SignInCodes {
  create(): string;
  /** Rejects when the code surely did not go out. */
  deliver(message: { phone: string; code: string; language: Language; address: string }): Promise<void>;
}
