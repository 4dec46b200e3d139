import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { useEffect } from 'react';
import { useAccount } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { giveSignal } from '../../platform/signals.ts';
import { undoOutcomes } from '../../sync/gangway.ts';
import { showToast } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** Says how an undo ended, whatever the screen: only the server knows of other phones' scans. */
export function UndoOutcomes(): null {
  const t = useTexts();
  const format = useFormat();
  const { outbox } = useAccount();
  useEffect(
    () =>
      outbox.answered.listen((items) => {
        const outcomes = undoOutcomes(items);
        const standing = outcomes.flatMap(({ code, usedAt }) =>
          usedAt ? [t('otherScan', { code: formatTicketCode(code), time: format.time(usedAt) })] : [],
        );
        if (standing.length > 0) {
          giveSignal('bad');
          showToast(t('stillAboard'), { tone: 'warn', message: standing.join('\n') });
        } else if (outcomes.length > 0) showToast(t('undone'), { tone: 'neutral' });
      }),
    [outbox, t, format],
  );
  return null;
}
