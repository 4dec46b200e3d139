import type { Mailer } from './mail/mailer.ts';
import type { PaymentService } from './payments/payment-service.ts';
import type { PushSender } from './push/push-sender.ts';
import type { SignInCodes } from './sign-in-codes/sign-in-codes.ts';
import type { SmsSender } from './sms/sms-sender.ts';

/** The outside world. Each has a real adapter and a local version. */
export interface Providers {
  payments: PaymentService;
  mail: Mailer;
  sms: SmsSender;
  push: PushSender;
  signInCodes: SignInCodes;
}

/** The provider's definite "no". Any other error is an unknown outcome: the call may have taken effect. */
export class ProviderRefused extends Error {
  override readonly name = 'ProviderRefused';
}
