import { Autocomplete, Button, Stack, TextField, Typography } from '@mui/material';
import type { ChangePreview, PlaceByHand } from '@river-ferry/contract/office/disruptions';
import type { TripStop } from '@river-ferry/contract/trips';
import { shownName } from '@river-ferry/domain/names';
import { legsOverlap } from '@river-ferry/domain/trip';
import { X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { FormRow } from '../../kit/index.ts';
import { useChangeTexts } from './change-texts.ts';
import { useRouteName } from './parts.tsx';
import { useTexts } from './texts.ts';

type Seating = NonNullable<ChangePreview['seating']>;
type Seated = Seating['tickets'][number];

interface PlacesByHandProps {
  /** Missing while the preview is on its way, or was refused. */
  seating: Seating | null | undefined;
  stops: TripStop[];
  places: PlaceByHand[];
  onChange(places: PlaceByHand[]): void;
}

export function PlacesByHand({ seating: fresh, stops, places, onChange }: PlacesByHandProps): ReactNode {
  const [t, words, routeName] = [useChangeTexts(), useTexts(), useRouteName()];
  const [who, setWho] = useState<Seated | null>(null);
  // The last one stays, so that a choice which was refused can be undone.
  const [seating, setSeating] = useState(fresh);
  if (fresh && fresh !== seating) setSeating(fresh);
  if (!seating || seating.tickets.length === 0) return null;

  const { tickets, placeIds } = seating;
  const nameOf = (ticket: Seated | undefined): string => (ticket && shownName(ticket)) ?? words('unnamed');
  const others = (ticketId: string): PlaceByHand[] => places.filter((each) => each.ticketId !== ticketId);
  const holders = new Map(tickets.filter((each) => who && legsOverlap(each, who)).map((each) => [each.placeId, each]));
  const isSet = (placeId: string): boolean => places.some((each) => each.ticketId === holders.get(placeId)?.ticketId);

  function give(placeId: string | null): void {
    if (who && placeId) onChange([...others(who.ticketId), { ticketId: who.ticketId, placeId }]);
    setWho(null);
  }

  return (
    <Stack gap={1} role="group" aria-label={t('byHand')}>
      <Stack mb={1}>
        <Typography fontWeight={600}>{t('byHand')}</Typography>
        <Typography variant="body2" color="text.secondary">
          {t('byHandHint')}
        </Typography>
      </Stack>
      <FormRow>
        <Autocomplete
          fullWidth
          autoHighlight
          options={tickets}
          value={who}
          noOptionsText={t('byHandNone')}
          getOptionKey={({ ticketId }) => ticketId}
          isOptionEqualToValue={(one, other) => one.ticketId === other.ticketId}
          getOptionLabel={(ticket) =>
            [ticket.placeId, nameOf(ticket), stops.length > 2 && routeName(stops, ticket)].filter(Boolean).join(' · ')
          }
          onChange={(_, ticket) => setWho(ticket)}
          renderInput={(input) => <TextField {...input} label={t('byHandWho')} />}
        />
        <Autocomplete
          key={who?.ticketId}
          fullWidth
          autoHighlight
          disabled={!who}
          options={placeIds}
          value={null}
          noOptionsText={t('byHandNone')}
          getOptionDisabled={isSet}
          getOptionLabel={(id) => (holders.has(id) ? `${id} · ${nameOf(holders.get(id))}` : id)}
          onChange={(_, placeId) => give(placeId)}
          renderInput={(input) => <TextField {...input} label={t('byHandWhere')} />}
        />
      </FormRow>
      {places.length > 0 && (
        <Stack direction="row" gap={1} flexWrap="wrap">
          {places.map(({ ticketId, placeId }) => {
            const what = `${nameOf(tickets.find((each) => each.ticketId === ticketId))} → ${placeId}`;
            return (
              <Button
                key={ticketId}
                size="small"
                variant="outlined"
                endIcon={<X size={16} />}
                aria-label={t('byHandUndo', { what })}
                onClick={() => onChange(others(ticketId))}
              >
                {what}
              </Button>
            );
          })}
        </Stack>
      )}
    </Stack>
  );
}
