import { isRefusal } from '@river-ferry/contract/refusal';
import { type Instant, SECOND } from '@river-ferry/domain/time';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { usePhone, useSession } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';

export interface SentCode {
  phone: string;
  resendAt: Instant;
}

export function useCodeRequest(onSent: (sent: SentCode) => void): UseMutationResult<SentCode, Error, string> {
  const { requestCode } = useSession();
  const { link } = usePhone();
  const language = useLanguage();
  return useMutation({
    onSuccess: (sent) => onSent(sent),
    async mutationFn(phone) {
      const wait = await requestCode(phone, language).then(
        (reply) => reply.resendInSeconds,
        (error: unknown) => {
          // A code left under a minute ago (the app was restarted, or its reply was lost), and that one still works.
          if (isRefusal(error, 'resend_too_soon')) return Number(error.facts.retryAfterSeconds);
          throw error;
        },
      );
      return { phone, resendAt: link.now() + wait * SECOND };
    },
  });
}
