import { Box, Button } from '@mui/material';
import type { Departure, Destination } from '@river-ferry/contract/office/window';
import { MINUTE } from '@river-ferry/domain/time';
import type { ReactNode } from 'react';
import { PierTime, useFormat } from '../../kit/index.ts';
import { ChoiceList } from './choice-list.tsx';
import { keyOf } from './journey.ts';
import { useTexts } from './texts.ts';

interface JourneyChoiceProps {
  departures: Departure[];
  departure: Departure | undefined;
  destination: Destination | undefined;
  onDeparture(departure: Departure): void;
  onDestination(destination: Destination): void;
  onLater: (() => void) | undefined;
}

export function JourneyChoice({ departures, departure, destination, ...on }: JourneyChoiceProps): ReactNode {
  const t = useTexts();
  const format = useFormat();
  return (
    <Box display="grid" gap={2} gridTemplateColumns="repeat(auto-fit, minmax(min(240px, 100%), 1fr))">
      <ChoiceList
        label={t('departure')}
        name="departure"
        autoFocus
        value={departure && keyOf(departure)}
        onChange={(key) => {
          const chosen = departures.find((each) => keyOf(each) === key);
          if (chosen) on.onDeparture(chosen);
          // The arrows never run out of departures.
          if (chosen === departures.at(-1)) on.onLater?.();
        }}
        choices={departures.map((each) => ({
          value: keyOf(each),
          title: `${format.time(each.departAt)} → ${format.name(each.destinations.at(-1) ?? { name: '' })}`,
          note: [
            format.date(each.departAt),
            each.delayMin > 0 && t('late', { time: format.duration(each.delayMin * MINUTE) }),
            each.vesselName,
          ]
            .filter(Boolean)
            .join(' · '),
        }))}
      >
        {on.onLater && (
          <Button fullWidth tabIndex={-1} onClick={on.onLater}>
            {t('later')}
          </Button>
        )}
      </ChoiceList>
      <ChoiceList
        label={t('destination')}
        name="destination"
        value={destination?.pierId}
        onChange={(pierId) => {
          const chosen = departure?.destinations.find((each) => each.pierId === pierId);
          if (chosen) on.onDestination(chosen);
        }}
        choices={(departure?.destinations ?? []).map((each) => ({
          value: each.pierId,
          title: format.name(each),
          note: (
            <>
              <PierTime at={each.arriveAt} since={departure?.departAt} />
              {` · ${each.freePlaces > 0 ? t('free', { count: each.freePlaces }) : t('soldOut')}`}
            </>
          ),
          end: format.money(each.adult + (each.supplements[0] ?? 0)),
        }))}
      />
    </Box>
  );
}
