import { markVoyage, type PassengerList } from '@river-ferry/contract/boarding';
import { headcountAt } from '@river-ferry/domain/boarding';
import { type Mark, nextMark, type StopMark } from '@river-ferry/domain/marks';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import { type ReactElement, useState } from 'react';
import { useEnqueue, useNow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Banner, Button, ConfirmDialog, showFailure, showToast } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** Earlier than this, the crew has probably opened the wrong voyage. */
const USUAL_LEAD: Record<Mark, number> = { boarding: 2 * HOUR, departed: MINUTE, arrived: 20 * MINUTE };
const CONSEQUENCES = { boarding: 'sureBoarding', departed: 'sureDeparted', arrived: 'sureArrived' } as const;

/** A mark can't be taken back, so each one is confirmed. */
export function MarkButton({ list }: { list: PassengerList }): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const now = useNow(15 * SECOND);
  const enqueue = useEnqueue();
  const [asked, ask] = useState<StopMark | null>(null);
  const next = list.trip.kind === 'voyage' ? (asked ?? nextMark(list.trip)) : null;
  if (!next) return null;

  const { mark } = next;
  const stop = stopAt(list.trip.stops, next.stop);
  const label = mark === 'boarding' ? t('mark_boarding') : t(`mark_${mark}`, { stop: format.name(stop) });
  const due = mark === 'arrived' ? stop.arriveAt : stop.departAt;
  const lead = Date.parse(due) - now;
  const { boarding, boarded } = headcountAt(list.tickets, next.stop);
  const confirm = (): void => {
    ask(null);
    enqueue(markVoyage, { tripId: list.trip.id, ...next }).then(() => showToast(t(`marked_${mark}`)), showFailure);
  };
  return (
    <>
      <Button variant="secondary" label={label} onPress={() => ask(next)} />
      <ConfirmDialog
        visible={asked !== null}
        title={label}
        message={t(CONSEQUENCES[mark])}
        confirmLabel={label}
        onConfirm={confirm}
        onCancel={() => ask(null)}
      >
        {lead > USUAL_LEAD[mark] && (
          <Banner tone="warn" title={t('tooEarly', { time: format.dateTime(due), wait: format.duration(lead) })} />
        )}
        {mark === 'departed' && boarded < boarding && (
          <Banner tone="warn" title={t('missing', { count: boarding - boarded })} />
        )}
      </ConfirmDialog>
    </>
  );
}
