import type { Booking } from '@river-ferry/contract/bookings';
import { allowsFullReturn } from '@river-ferry/domain/returns';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Banner } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import { useTicketWords } from './words.ts';

/** What the carrier has changed since the ticket was bought, if anything. */
export function TripNotice({ trip: { status, stage, notice, from, to } }: Pick<Booking, 'trip'>): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const words = useTicketWords();
  const dropped = [from, to].find((stop) => stop.dropped);
  const reason = notice ?? undefined;

  if (status === 'cancelled' && stage !== 'arrived')
    return <Banner tone="bad" title={t('cancelled')} message={reason} />;
  if (dropped) return <Banner tone="bad" title={t('dropped', { pier: format.name(dropped) })} message={reason} />;
  if (stage === 'departed' || stage === 'arrived' || from.delayMin === 0) return null;
  const lines = [t('newTime', { time: format.time(from.departAt) }), reason, allowsFullReturn(from) && t('freeReturn')];
  return (
    <Banner tone="warn" icon={Clock} title={words.delay(from.delayMin)} message={lines.filter(Boolean).join('\n')} />
  );
}
