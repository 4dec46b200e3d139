import { type DocumentDetails, toldToCarrier } from '@river-ferry/contract/documents';
import { addLapChild } from '@river-ferry/contract/travellers';
import { ageOn } from '@river-ferry/domain/documents';
import { shownName } from '@river-ferry/domain/names';
import { wallClock } from '@river-ferry/domain/time';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useEffect } from 'react';
import { documentsResource, useIsOnline, useResource } from '../../data/index.ts';
import {
  Button,
  Chip,
  DiscardGuard,
  FailureBanner,
  goBack,
  Hindrance,
  Row,
  Screen,
  showToast,
  submitter,
  Text,
} from '../../ui/index.ts';
import { DocumentFields, USUAL_DOCUMENT, useDocumentForm } from '../documents/index.ts';
import { useTravellerTexts } from './traveller-texts.ts';
import { useAmendment } from './use-amendment.ts';
import { type HolderProps, WithHolder } from './with-holder.tsx';

function AddLapChild({ booking, ticket, holder, today }: HolderProps): ReactElement {
  const t = useTravellerTexts();
  const isOnline = useIsOnline();
  const { needsSexAndCitizenship, lapChildMaxAge } = holder;
  const day = wallClock(booking.trip.from.departAt).date;
  const infants = useResource(documentsResource).data.filter(
    ({ birthDate, fullName }) =>
      ageOn(birthDate, day) <= lapChildMaxAge &&
      !booking.tickets.some((each) => each.status !== 'refunded' && each.fullName === fullName),
  );
  const form = useDocumentForm({ today, initial: { type: USUAL_DOCUMENT.lap }, needsSexAndCitizenship });
  const { isDirty } = form.formState;
  const add = useAmendment(addLapChild, { what: t('addLapTitle'), done: t('added') });

  // The booking tells, so a lost reply changes nothing.
  const isDone = booking.tickets.some(({ lapOf }) => lapOf === ticket.id);
  useEffect(() => {
    if (!isDone) return;
    showToast(useTravellerTexts.now('added'));
    goBack(`/booking/${booking.id}`);
  }, [isDone, booking.id]);

  const fill = ({ type, number, fullName, birthDate, sex, citizenship }: DocumentDetails): void =>
    form.reset({ type, number, fullName, birthDate, sex, citizenship: citizenship ?? '' });
  const submit = submitter(form, (details) =>
    add.mutate({ params: { id: ticket.id }, body: { document: toldToCarrier(details, holder) } }),
  );

  const footer = (
    <>
      <FailureBanner error={add.error} />
      {!isOnline && <Hindrance>{t('offline')}</Hindrance>}
      <Button label={t('add')} disabled={!isOnline} busy={add.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('addLapTitle')} footer={footer}>
      <Text color="quiet">{t('lapTerms', { age: lapChildMaxAge, name: shownName(ticket) ?? '' })}</Text>
      {infants.length > 0 && (
        <Row wrap>
          {infants.map((infant) => (
            <Chip key={infant.id} icon={UserRound} label={infant.fullName} onPress={() => fill(infant)} />
          ))}
        </Row>
      )}
      <DocumentFields form={form} />
      <DiscardGuard when={isDirty && !isDone} />
    </Screen>
  );
}

export function LapChildScreen(): ReactElement {
  return <WithHolder title={useTravellerTexts()('addLapTitle')} screen={AddLapChild} />;
}
