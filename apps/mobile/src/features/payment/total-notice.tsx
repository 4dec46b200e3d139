import { totalRefusal } from '@river-ferry/contract/payments';
import type { Kopecks } from '@river-ferry/domain/money';
import type { ReactElement } from 'react';
import { useErrorText } from '../../i18n/index.ts';
import { Banner } from '../../ui/index.ts';

/** Says, before any place is held, that a total can't be paid by card or can't be paid online at all. */
export function TotalNotice({ total }: { total: Kopecks }): ReactElement | null {
  const errorText = useErrorText();
  const refusal = totalRefusal(total, 'card');
  return refusal && <Banner tone="warn" title={errorText(refusal)} />;
}
