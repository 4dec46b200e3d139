import { type ReactElement, useState } from 'react';
import { useSession } from '../../data/index.ts';
import { CodeStep } from './code-step.tsx';
import { PhoneStep } from './phone-step.tsx';
import type { SentCode } from './use-code-request.ts';
import { WelcomeStep } from './welcome-step.tsx';

/** It never navigates: the root's guard closes it once the user has a session, a name and has consented. */
export function SignInScreen(): ReactElement {
  const { status, user } = useSession();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [isTypingCode, setTypingCode] = useState(false);

  function showCodeStep(code: SentCode): void {
    setSent(code);
    setTypingCode(true);
  }

  if (status === 'signed_in' && user && !(user.hasConsent && user.name)) return <WelcomeStep user={user} />;
  if (sent && isTypingCode) return <CodeStep sent={sent} onSent={setSent} onBack={() => setTypingCode(false)} />;
  return <PhoneStep initialPhone={sent?.phone ?? user?.phone} onSent={showCodeStep} />;
}
