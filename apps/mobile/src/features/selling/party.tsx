import { type DocumentDetails, TravellerName } from '@river-ferry/contract/documents';
import type { PierTraveller } from '@river-ferry/contract/pier-sales';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { FARE_TYPES, type FareType, type Party, partySize } from '@river-ferry/domain/fares';
import { pairLapChildren } from '@river-ferry/domain/pier-sales';
import type { CalendarDate } from '@river-ferry/domain/time';
import type { ReactElement } from 'react';
import { Button, Card, Checkbox, Sheet, Stepper, submitter, Text, TextField } from '../../ui/index.ts';
import { DocumentFields, USUAL_DOCUMENT, useDocumentForm } from '../documents/index.ts';
import { useTexts } from './texts.ts';

export interface Riders extends Party {
  lap: number;
  name: string;
  /** The seller's word that children sold with no adult have one aboard. */
  hasAdultElsewhere?: boolean;
}

export const ONE_ADULT: Riders = { adult: 1, child: 0, concession: 0, lap: 0, name: '' };

export function hasBadName({ name }: Riders): boolean {
  return name.trim() !== '' && !TravellerName.safeParse(name.replace(/\s+/g, ' ')).success;
}

/** In the order in which their documents are asked for. */
export function peopleIn(riders: Riders): (FareType | 'lap')[] {
  return [...FARE_TYPES, 'lap' as const].flatMap((kind) => Array(riders[kind]).fill(kind));
}

export function travellersOf(riders: Riders, documents: readonly DocumentDetails[]): PierTraveller[] {
  const fullName = riders.name.replace(/\s+/g, ' ').trim() || undefined;
  const people = peopleIn(riders).map((kind, index) => ({ kind, document: documents[index] }));
  return pairLapChildren(people).map(({ person, fareType, lapChild }, index) => ({
    fareType,
    document: person.document,
    lapChild: lapChild && { document: lapChild.document },
    fullName: index === 0 ? fullName : undefined,
  }));
}

interface PartyCardProps {
  riders: Riders;
  asksName: boolean;
  /** The sale was refused for a child with no adult, which goes by birth dates whatever the fares. */
  lacksAdult: boolean;
  onChange(riders: Riders): void;
}

export function PartyCard({ riders, asksName, lacksAdult, onChange }: PartyCardProps): ReactElement {
  const t = useTexts();
  const size = partySize(riders);
  const isAllChildFares = riders.adult + riders.concession === 0;
  const change = (next: Riders): void => onChange({ ...next, lap: Math.min(next.lap, next.adult + next.concession) });
  return (
    <Card>
      {FARE_TYPES.map((type) => (
        <Stepper
          key={type}
          label={t(type)}
          value={riders[type]}
          min={size === 1 ? riders[type] : 0}
          max={riders[type] + MAX_TRAVELLERS - size}
          onChange={(count) => change({ ...riders, [type]: count })}
        />
      ))}
      <Stepper
        label={t('lap')}
        hint={t('lapHint')}
        value={riders.lap}
        max={riders.adult + riders.concession}
        onChange={(lap) => change({ ...riders, lap })}
      />
      {isAllChildFares && asksName && (
        <Text variant="small" color="quiet">
          {t('checkEscort')}
        </Text>
      )}
      {((isAllChildFares && !asksName) || lacksAdult || riders.hasAdultElsewhere) && (
        <Checkbox
          label={t('hasAdultElsewhere')}
          hint={t('checkEscort')}
          value={riders.hasAdultElsewhere ?? false}
          onChange={(hasAdultElsewhere) => change({ ...riders, hasAdultElsewhere })}
        />
      )}
      {asksName && (
        <TextField
          label={t('name')}
          error={hasBadName(riders) ? t('badName') : undefined}
          value={riders.name}
          onChangeText={(name) => change({ ...riders, name })}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={150}
        />
      )}
    </Card>
  );
}

interface DocumentSheetProps {
  riders: Riders;
  /** From 0. */
  position: number;
  initial: DocumentDetails | undefined;
  today: CalendarDate;
  onDone(document: DocumentDetails): void;
  onClose(): void;
}

export function DocumentSheet({ riders, position, initial, today, onDone, onClose }: DocumentSheetProps): ReactElement {
  const t = useTexts();
  const people = peopleIn(riders);
  const kind = people[position] ?? 'adult';
  const type = USUAL_DOCUMENT[kind];
  const form = useDocumentForm({ today, initial: initial ?? { type }, needsSexAndCitizenship: true });
  return (
    <Sheet
      visible
      title={t('document', { position: position + 1, count: people.length })}
      onClose={onClose}
      footer={
        <Button label={t(position + 1 < people.length ? 'nextDocument' : 'sell')} onPress={submitter(form, onDone)} />
      }
    >
      <Text color="quiet">{`${t(kind)}. ${t('documentWhy')}`}</Text>
      <DocumentFields form={form} types={kind === 'concession' ? ['other'] : undefined} />
    </Sheet>
  );
}
