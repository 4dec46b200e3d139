import { Alert, Typography } from '@mui/material';
import type { AffectedTicket, ChangePreview, VoyageChange } from '@river-ferry/contract/office/disruptions';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { shownName } from '@river-ferry/domain/names';
import type { ReactNode } from 'react';
import { Table, useFormat, VoyageName } from '../../kit/index.ts';
import { useChangeTexts } from './change-texts.ts';
import { useRouteName } from './parts.tsx';
import { useSeatingWords } from './seating-words.ts';
import { useTexts } from './texts.ts';

export function refundTotal({ tickets }: ChangePreview): Kopecks {
  return sumOf(tickets, ({ refund }) => refund ?? 0);
}

/** Who a change affects and what is refunded. */
export function Consequences({ change, preview }: { change: VoyageChange; preview: ChangePreview }): ReactNode {
  const t = useChangeTexts();
  const words = useTexts();
  const format = useFormat();
  const seatingWords = useSeatingWords();
  const routeName = useRouteName();
  const { stops, tickets, holdsEnded, offSaleEnded, clash } = preview;
  const total = refundTotal(preview);
  const unreachable = tickets.filter((ticket) => !ticket.isReachable).length;
  const worseOff = tickets.filter(({ seatingNotes }) => seatingNotes.length > 0);
  const moved = change.kind === 'delay' ? stops[change.stop] : undefined;

  function outcomeOf({ refund, newPlaceId: place, mayReturnInFull }: AffectedTicket): string {
    if (place !== null) return refund === null ? t('moved', { place }) : t('movedDown', { place, amount: refund });
    if (refund !== null) return t(preview.seating ? 'staysCheaper' : 'refunded', { amount: refund });
    return t(mayReturnInFull ? 'mayReturn' : 'stands');
  }

  function shortfallOf({ needsHand, seatingNotes }: AffectedTicket): ReactNode {
    const notes = needsHand ? t('needsHand') : seatingWords(seatingNotes);
    return (
      notes !== '' && (
        <Typography variant="body2" fontWeight={600} color={needsHand ? 'error' : 'warning'}>
          {notes}
        </Typography>
      )
    );
  }

  const summary = [
    moved && t('newTime', { stop: format.name(moved), time: format.dateTime(moved.departAt) }),
    tickets.length === 0 ? t('nobody') : t('affected', { count: tickets.length }),
    total > 0 && t('refunds', { total }),
    holdsEnded > 0 && t('holdsEnded', { count: holdsEnded }),
    tickets.length > unreachable && t('told'),
  ];
  return (
    <>
      <Alert severity={total > 0 ? 'warning' : 'info'}>{summary.filter(Boolean).join(' ')}</Alert>
      {tickets.some(({ needsHand }) => needsHand) && <Alert severity="error">{t('childrenAlone')}</Alert>}
      {worseOff.length > 0 && <Alert severity="warning">{t('worseOff', { count: worseOff.length })}</Alert>}
      {unreachable > 0 && <Alert severity="warning">{t('unreachable', { count: unreachable })}</Alert>}
      {offSaleEnded.length > 0 && <Alert severity="warning">{t('offSaleEnded', { places: offSaleEnded })}</Alert>}
      {clash && (
        <Alert severity="warning">
          {t('clash')} <VoyageName voyage={clash} />
        </Alert>
      )}
      {tickets.length > 0 && (
        <Table
          label={t('passengers')}
          rows={[...new Set([...worseOff, ...tickets])]}
          rowKey={({ ticketId }) => ticketId}
          columns={[
            { title: words('passenger'), cell: (ticket) => shownName(ticket) ?? words('unnamed') },
            { title: words('route'), cell: (ticket) => routeName(stops, ticket) },
            { title: words('place'), cell: ({ placeId }) => placeId ?? words('onLap') },
            {
              title: t('outcome'),
              cell: (ticket) => (
                <>
                  {outcomeOf(ticket)}
                  {shortfallOf(ticket)}
                </>
              ),
            },
          ]}
        />
      )}
    </>
  );
}
