import type { Booking } from '@river-ferry/contract/bookings';
import type { Voyage } from '@river-ferry/contract/trips';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Banner } from '../../ui/index.ts';
import { useHoldTexts } from './hold-texts.ts';
import { holdToReplace, isBeingPaid } from './own-holds.ts';
import { useTexts } from './texts.ts';

/** What a new hold on this voyage means for one that the user has already. */
export function OwnHoldNotice({ voyage, holds }: { voyage: Voyage; holds: readonly Booking[] }): ReactElement | null {
  const [t, words, format] = [useTexts(), useHoldTexts(), useFormat()];
  const replaced = holdToReplace({ voyageId: voyage.id }, holds);
  const hold =
    replaced ??
    holds.find(({ trip }) => trip.from.pierId === voyage.from.pierId && trip.to.pierId === voyage.to.pierId);
  if (!hold) return null;
  const { from, to } = hold.trip;
  const action = { label: t('payForThem'), onPress: () => router.push(`/booking/${hold.id}/pay`) };
  if (hold.voyageId === voyage.id) {
    const message = t(isBeingPaid(hold) ? 'ownHoldPaying' : 'ownHoldHint');
    return <Banner icon={Timer} title={t('ownHold')} message={message} action={action} />;
  }
  return (
    <Banner
      icon={Timer}
      tone={replaced ? 'warn' : 'info'}
      title={words('otherHold', { when: format.dateTime(from.departAt) })}
      message={
        replaced
          ? words('otherHoldGoes', { route: `${format.name(from)} — ${format.name(to)}` })
          : words('otherHoldStays')
      }
      action={action}
    />
  );
}
