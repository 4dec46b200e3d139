import { isRefusal } from '@river-ferry/contract/refusal';
import { type ReactElement, useState } from 'react';
import { useSession } from '../../data/index.ts';
import { CodeStep } from './code-step.tsx';
import { PhoneStep } from './phone-step.tsx';
import { ProofStep } from './proof-step.tsx';
import { useTexts } from './texts.ts';
import type { SentCode } from './use-code-request.ts';
import { useEntry } from './use-entry.ts';
import { WelcomeStep } from './welcome-step.tsx';

/** It never navigates: the root's guard closes it once the user has a session, a name and has consented. */
export function SignInScreen(): ReactElement {
  const t = useTexts();
  const { status, user } = useSession();
  const { byCode } = useEntry();
  const [challenge, setChallenge] = useState<string | null>(null);
  const [sent, setSent] = useState<SentCode | null>(null);
  const [isTypingCode, setTypingCode] = useState(false);

  function showCodeStep(code: SentCode): void {
    setSent(code);
    setTypingCode(true);
  }

  async function enter(phone: string, code: string): Promise<void> {
    try {
      await byCode(phone, code);
    } catch (error) {
      if (!isRefusal(error, 'proof_needed')) throw error;
      setChallenge(String(error.facts.challenge));
      setTypingCode(false);
    }
  }

  if (status === 'signed_in' && user && !(user.hasConsent && user.name)) return <WelcomeStep user={user} />;
  if (challenge) return <ProofStep challenge={challenge} onBack={() => setChallenge(null)} />;
  if (sent && isTypingCode) {
    return (
      <CodeStep
        sent={sent}
        actionLabel={t('signIn')}
        onCode={(code) => enter(sent.phone, code)}
        onSent={setSent}
        onBack={() => setTypingCode(false)}
      />
    );
  }
  return <PhoneStep initialPhone={sent?.phone ?? user?.phone} onSent={showCodeStep} />;
}
