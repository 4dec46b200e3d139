import { bookingRefusals } from '@river-ferry/contract/bookings';
import type { SavedDocument } from '@river-ferry/contract/documents';
import type { Voyage } from '@river-ferry/contract/trips';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import type { Kopecks } from '@river-ferry/domain/money';
import Baby from 'lucide-react-native/icons/baby';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useErrorText, useFormat } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Column,
  Divider,
  Entry,
  IconButton,
  Row,
  Segmented,
  space,
  Text,
  TextField,
} from '../../ui/index.ts';
import { useTicketWords } from '../ticket/index.ts';
import { type DraftTraveller, NOBODY } from './draft.ts';
import type { CheckedPerson, CheckedTraveller } from './party.ts';
import { PersonField } from './person-field.tsx';
import { useTexts } from './texts.ts';

interface TravellerCardProps {
  voyage: Voyage;
  traveller: CheckedTraveller;
  /** From 1. */
  number: number;
  price: Kopecks;
  unused: readonly SavedDocument[];
  /** Blanks count as mistakes only after a try to go on. */
  marksBlanks: boolean;
  /** The server's objection to this traveller or to their lap child. */
  refusal: { isLapChild: boolean; text: string } | undefined;
  onChange: (change: Partial<DraftTraveller>) => void;
  onRemove: (() => void) | undefined;
}

export function TravellerCard(props: TravellerCardProps): ReactElement {
  const { voyage, traveller, number, price, unused, marksBlanks, refusal, onChange, onRemove } = props;
  const { draft, person, lapChild } = traveller;
  const { carrier } = voyage;
  const t = useTexts();
  const format = useFormat();
  const words = useTicketWords();
  const errorText = useErrorText();

  function errorOf({ problem }: CheckedPerson, isLapChild: boolean): string | undefined {
    if (problem === null) return refusal?.isLapChild === isLapChild ? refusal.text : undefined;
    if (problem === 'missing') return marksBlanks ? t(problem) : undefined;
    return problem === 'twice'
      ? t(problem)
      : errorText(bookingRefusals[problem]({ traveller: number - 1, isLapChild }));
  }

  const whoQualifies = format.name({ name: carrier.concessionText, nameEn: carrier.concessionTextEn });
  const withAdult = carrier.aloneFromAge > 0 ? t('aloneFrom', { age: carrier.aloneFromAge }) : '';
  const fareNote = {
    adult: null,
    child: `${t('childFare', { age: carrier.childUnderAge })} ${withAdult}`.trim(),
    concession: `${whoQualifies}\n${t('concessionFare')}`.trim(),
  }[draft.fareType];
  const offersLap = draft.fareType !== 'child' && !lapChild;

  return (
    <Card role="group" aria-label={t('passenger', { number })}>
      <Entry
        gap="sm"
        aside={
          <Row>
            <Text variant="strong" tabular>
              {format.money(price)}
            </Text>
            {onRemove && <IconButton label={t('removePassenger', { number })} icon={Trash} onPress={onRemove} />}
          </Row>
        }
      >
        <Text variant="heading" level={2}>
          {t('passenger', { number })}
        </Text>
        <Text variant="small" color="quiet">
          {draft.placeId ? words.place(draft.placeId) : t('placeByUs')}
        </Text>
      </Entry>
      <Segmented
        label={t('fare')}
        options={FARE_TYPES.map((value) => ({ value, label: words.fare(value) }))}
        value={draft.fareType}
        onChange={(fareType) => onChange({ fareType })}
      />
      {fareNote && (
        <Text variant="small" color="quiet">
          {fareNote}
        </Text>
      )}
      <PersonField
        voyage={voyage}
        travelsAs={draft.fareType}
        person={draft.person}
        document={person.document}
        unused={unused}
        error={errorOf(person, false)}
        onChange={(chosen) => onChange({ person: chosen })}
      />
      {draft.phone !== null && (
        <TextField
          label={t('phone')}
          hint={t('phoneHint')}
          error={marksBlanks && traveller.hasBadPhone ? t('phoneInvalid') : undefined}
          value={draft.phone}
          onChangeText={(phone) => onChange({ phone })}
          inputMode="tel"
          autoComplete="tel"
          maxLength={40}
        />
      )}
      {lapChild && draft.lapChild && (
        <Column role="group" aria-label={t('lapChild')}>
          <Divider />
          <Row>
            <Column gap="none" grow>
              <Text variant="strong">{t('lapChild')}</Text>
              <Text variant="small" color="quiet">
                {t('lapChildHint', { age: carrier.lapChildMaxAge })}
              </Text>
            </Column>
            <IconButton label={t('removeLapChild')} icon={Trash} onPress={() => onChange({ lapChild: null })} />
          </Row>
          <PersonField
            voyage={voyage}
            travelsAs="lap"
            person={draft.lapChild}
            document={lapChild.document}
            unused={unused}
            error={errorOf(lapChild, true)}
            onChange={(chosen) => onChange({ lapChild: chosen })}
          />
        </Column>
      )}
      {(offersLap || draft.phone === null) && (
        <Column gap="xs" style={{ marginBottom: -space.sm }}>
          <Divider />
          <Row wrap gap="none" style={{ marginHorizontal: -space.md }}>
            {offersLap && (
              <Button
                label={t('addLapChild')}
                icon={Baby}
                variant="plain"
                compact
                onPress={() => onChange({ lapChild: NOBODY })}
              />
            )}
            {draft.phone === null && (
              <Button
                label={t('addPhone')}
                icon={Phone}
                variant="plain"
                compact
                onPress={() => onChange({ phone: '' })}
              />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}
