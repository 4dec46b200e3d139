import { MenuItem, Stack, TextField, ToggleButton, ToggleButtonGroup } from '@mui/material';
import {
  MAX_ADVANCE_MIN,
  MAX_DELAY_MIN,
  type PlaceByHand,
  type VoyageChange,
} from '@river-ferry/contract/office/disruptions';
import { listVessels } from '@river-ferry/contract/office/vessels';
import type { OfficeVoyage } from '@river-ferry/contract/office/voyages';
import type { TripStop } from '@river-ferry/contract/trips';
import { hasLeft, hasReached } from '@river-ferry/domain/disruptions';
import type { ReactNode } from 'react';
import { useKitTexts, useRead } from '../../kit/index.ts';
import { useChangeTexts } from './change-texts.ts';
import { StopSelect } from './parts.tsx';

export type ChangeKind = VoyageChange['kind'];

/** A change as far as it has been filled in. */
export interface Draft {
  kind: ChangeKind;
  stop?: number;
  minutes: string;
  isEarlier: boolean;
  vesselId: string;
  places: PlaceByHand[];
}

/** The stops that a change of this kind can name. */
export function stopsFor(kind: ChangeKind, { stops }: OfficeVoyage): TripStop[] {
  const served = stops.filter((stop) => !stop.dropped);
  if (kind === 'delay') return served.filter(({ index }) => !hasLeft(stops, index));
  if (kind === 'end_early') return served.slice(1, -1).filter(({ index }) => !hasReached(stops, index + 1));
  return served.length > 2 ? served.filter(({ index }) => !hasReached(stops, index)) : [];
}

const limitOf = ({ isEarlier }: Draft): number => (isEarlier ? MAX_ADVANCE_MIN : MAX_DELAY_MIN);
const hasMinutes = (draft: Draft): boolean => /^\d+$/.test(draft.minutes) && Number(draft.minutes) <= limitOf(draft);

export function changeOf(draft: Draft): VoyageChange | null {
  const { kind, stop, minutes, isEarlier, vesselId, places } = draft;
  if (kind === 'cancel') return { kind };
  if (kind === 'swap') return vesselId ? { kind, vesselId, places } : null;
  if (kind === 'reseat') return { kind, places };
  if (stop === undefined) return null;
  if (kind !== 'delay') return { kind, stop };
  return hasMinutes(draft) ? { kind, stop, delayMin: (isEarlier ? -1 : 1) * Number(minutes) } : null;
}

interface FieldsProps {
  voyage: OfficeVoyage;
  draft: Draft;
  onChange(draft: Draft): void;
}

function VesselField({ draft, onChange }: Omit<FieldsProps, 'voyage'>): ReactNode {
  const t = useChangeTexts();
  const kit = useKitTexts();
  const vessels = useRead(listVessels).data?.items ?? [];
  return (
    <TextField
      select
      label={t('newVessel')}
      value={draft.vesselId}
      onChange={(event) => onChange({ ...draft, vesselId: event.target.value, places: [] })}
    >
      {vessels.map(({ id, name, seats, berths }) => (
        <MenuItem key={id} value={id}>
          {kit('vesselPlaces', { name, count: seats + berths })}
        </MenuItem>
      ))}
    </TextField>
  );
}

export function ChangeFields({ voyage, draft, onChange }: FieldsProps): ReactNode {
  const t = useChangeTexts();
  const { kind } = draft;
  if (kind === 'cancel' || kind === 'reseat') return null;
  if (kind === 'swap') return <VesselField draft={draft} onChange={onChange} />;
  const isWrong = draft.minutes !== '' && !hasMinutes(draft);
  return (
    <>
      <StopSelect
        label={t(`${kind}Stop`)}
        stops={stopsFor(kind, voyage)}
        value={draft.stop}
        onChange={(stop) => onChange({ ...draft, stop })}
      />
      {kind === 'delay' && (
        <Stack direction="row" gap={1.5} alignItems="start">
          <ToggleButtonGroup
            exclusive
            size="small"
            aria-label={t('direction')}
            value={draft.isEarlier}
            onChange={(_, isEarlier: boolean | null) => onChange({ ...draft, isEarlier: isEarlier ?? draft.isEarlier })}
          >
            <ToggleButton value={false}>{t('later')}</ToggleButton>
            <ToggleButton value={true}>{t('earlier')}</ToggleButton>
          </ToggleButtonGroup>
          <TextField
            autoFocus
            label={t('minutes')}
            value={draft.minutes}
            error={isWrong}
            helperText={isWrong ? t('badMinutes', { max: limitOf(draft) }) : t('minutesHint')}
            slotProps={{ htmlInput: { inputMode: 'numeric' } }}
            onChange={(event) => onChange({ ...draft, minutes: event.target.value.trim() })}
          />
        </Stack>
      )}
    </>
  );
}
