import { Typography } from '@mui/material';
import { formatPhone } from '@river-ferry/domain/phone';
import type { ReactNode } from 'react';
import { PhoneLink } from './facts.tsx';
import { Badge } from './page.tsx';
import { usePhoneTexts } from './phone-texts.ts';

/** A number that the account has lost rings a stranger, so it is no link. */
export function AccountPhone({ phone, hasLostNumber }: { phone: string; hasLostNumber: boolean }): ReactNode {
  const t = usePhoneTexts();
  if (!hasLostNumber) return <PhoneLink phone={phone} />;
  return <Badge tone="warning" label={t('lostNumber', { phone: formatPhone(phone) })} />;
}

/** Under a list of staff or crew in which somebody has lost their number. */
export function LostNumberNote(): ReactNode {
  const t = usePhoneTexts();
  return <Typography color="warning.main">{t('lostPost')}</Typography>;
}
