import { Button, Stack } from '@mui/material';
import { type OfficeVoyage, setPlacesOnSale } from '@river-ferry/contract/office/voyages';
import { versionOf } from '@river-ferry/contract/shown';
import { takenPlaces } from '@river-ferry/domain/places';
import { isOver } from '@river-ferry/domain/trip';
import { Anchor, Ban, Clock, User } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Failure, FormRow, Panel, useCommand } from '../../kit/index.ts';
import { DeckPlan, type PlaceLook } from '../vessels/index.ts';
import { StopSelect } from './parts.tsx';
import { useTexts } from './texts.ts';

const ICONS = { sold: User, held: Clock, blocked: Ban, kept: Anchor };

export function PlacesPanel({ voyage }: { voyage: OfficeVoyage }): ReactNode {
  const t = useTexts();
  const { id, stops, claims, layout } = voyage;
  const [leg, setLeg] = useState({ from: 0, to: stops.length - 1 });
  const [picked, setPicked] = useState<string[]>([]);
  const command = useCommand(setPlacesOnSale);
  const blocked = takenPlaces(
    claims.filter(({ state }) => state === 'blocked'),
    leg,
  );
  const taken = takenPlaces(
    claims.filter(({ state }) => state !== 'blocked'),
    leg,
  );
  const isOpen = !isOver(voyage);

  function lookOf(placeId: string): PlaceLook {
    const state = blocked.get(placeId) ?? taken.get(placeId);
    const isPicked = picked.includes(placeId);
    const toggle = (): void => setPicked(isPicked ? picked.filter((each) => each !== placeId) : [...picked, placeId]);
    const canPick = isOpen && (isPicked || state === undefined || state === 'blocked');
    return {
      state: t(state ?? 'free'),
      icon: state && ICONS[state],
      isFilled: state === 'sold',
      isPicked,
      onPick: canPick ? toggle : undefined,
    };
  }

  function action(onSale: boolean): ReactNode {
    const placeIds = picked.filter((placeId) => blocked.has(placeId) === onSale);
    const onSuccess = (): void => setPicked(picked.filter((placeId) => !placeIds.includes(placeId)));
    return (
      placeIds.length > 0 && (
        <Button
          variant="contained"
          disabled={command.isPending}
          onClick={() =>
            command.mutate(
              {
                params: { id },
                body: { ...leg, placeIds, onSale },
                shown: { version: versionOf(setPlacesOnSale, voyage) },
              },
              { onSuccess },
            )
          }
        >
          {t(onSale ? 'unblock' : 'block', { number: placeIds.length })}
        </Button>
      )
    );
  }

  return (
    <Panel title={t('places')} hint={isOpen && t('placesHint')}>
      {stops.length > 2 && (
        <FormRow>
          <StopSelect
            label={t('from')}
            stops={stops.slice(0, leg.to)}
            value={leg.from}
            onChange={(from) => setLeg({ ...leg, from })}
          />
          <StopSelect
            label={t('to')}
            stops={stops.slice(leg.from + 1)}
            value={leg.to}
            onChange={(to) => setLeg({ ...leg, to })}
          />
        </FormRow>
      )}
      <Stack direction="row" columnGap={2.5} flexWrap="wrap" color="text.secondary" typography="body2">
        {(['sold', 'held', 'blocked', 'kept'] as const).map((state) => {
          const Icon = ICONS[state];
          return (
            <Stack key={state} direction="row" gap={0.75} alignItems="center">
              <Icon size={16} />
              {t(state)}
            </Stack>
          );
        })}
      </Stack>
      <DeckPlan layout={layout} lookOf={lookOf} />
      <Stack gap={1} alignItems="center" position="sticky" bottom={16}>
        <Failure error={command.error} />
        {action(false)}
        {action(true)}
      </Stack>
    </Panel>
  );
}
