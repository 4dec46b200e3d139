import { Button, Stack } from '@mui/material';
import { changeVoyage, MAX_REASON, previewVoyageChange } from '@river-ferry/contract/office/disruptions';
import type { OfficeVoyage } from '@river-ferry/contract/office/voyages';
import { figuresOf, versionOf } from '@river-ferry/contract/shown';
import { Armchair, CircleX, Clock, Flag, type LucideIcon, MapPinOff, Repeat } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { FormDialog, type FormShown, Loaded, useCommand, useDone, useRead } from '../../kit/index.ts';
import { ChangeFields, type ChangeKind, changeOf, type Draft, stopsFor } from './change-fields.tsx';
import { Consequences, refundTotal } from './change-preview.tsx';
import { useChangeTexts } from './change-texts.ts';
import { PlacesByHand } from './places-by-hand.tsx';

const ICONS: Record<ChangeKind, LucideIcon> = {
  delay: Clock,
  swap: Repeat,
  reseat: Armchair,
  drop_stop: MapPinOff,
  end_early: Flag,
  cancel: CircleX,
};

export function ChangeButtons({ voyage }: { voyage: OfficeVoyage }): ReactNode {
  const t = useChangeTexts();
  const [open, setOpen] = useState<ChangeKind | null>(null);
  const kinds = (Object.keys(ICONS) as ChangeKind[]).filter(
    (kind) =>
      kind === 'swap' || kind === 'cancel' || (kind === 'reseat' ? voyage.sold : stopsFor(kind, voyage).length) > 0,
  );
  return (
    <Stack direction="row" gap={1} flexWrap="wrap" role="group" aria-label={t('changes')} className="no-print">
      {kinds.map((kind) => {
        const Icon = ICONS[kind];
        return (
          <Button
            key={kind}
            variant="outlined"
            color={kind === 'cancel' ? 'error' : 'primary'}
            startIcon={<Icon />}
            onClick={() => setOpen(kind)}
            sx={{ bgcolor: 'background.paper' }}
          >
            {t(kind)}
          </Button>
        );
      })}
      {open && <ChangeDialog voyage={voyage} kind={open} onClose={() => setOpen(null)} />}
    </Stack>
  );
}

/** Nothing can be confirmed until its consequences are on screen. */
function ChangeDialog({
  voyage,
  kind,
  onClose,
}: {
  voyage: OfficeVoyage;
  kind: ChangeKind;
  onClose(): void;
}): ReactNode {
  const t = useChangeTexts();
  const done = useDone();
  const stop = kind === 'delay' ? stopsFor(kind, voyage)[0]?.index : undefined;
  const [draft, setDraft] = useState<Draft>({ kind, stop, minutes: '', isEarlier: false, vesselId: '', places: [] });
  const change = changeOf(draft);
  const params = { id: voyage.id };
  const preview = useRead(
    previewVoyageChange,
    { params, body: { change: change ?? { kind: 'cancel' } } },
    { enabled: change !== null, gcTime: 0 },
  );
  const command = useCommand(changeVoyage);
  const shown = change && !preview.error ? preview.data : undefined;
  const total = shown ? refundTotal(shown) : 0;
  const isIdle = kind === 'reseat' && shown?.tickets.length === 0;

  async function submit({ reason }: { reason: string | null }, { version }: FormShown): Promise<void> {
    if (!change || !shown) return;
    await command.mutateAsync({
      params,
      body: { change, reason: reason ?? '' },
      shown: { version, figures: figuresOf(changeVoyage, shown) },
    });
    done(t('done'));
  }

  return (
    <FormDialog
      title={t(kind)}
      width="md"
      defaultValues={{ reason: '' }}
      submitLabel={total > 0 ? t('confirmRefund', { action: t(kind), total }) : t(kind)}
      isDestructive={kind === 'cancel' || total > 0}
      canSubmit={shown !== undefined && !shown.tickets.some(({ needsHand }) => needsHand) && !isIdle}
      version={versionOf(changeVoyage, voyage)}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChangeFields voyage={voyage} draft={draft} onChange={setDraft} />
      {kind !== 'reseat' && (
        <TextInput
          source="reason"
          label={t('reason')}
          multiline
          validate={[maxLength(MAX_REASON), ...(kind === 'cancel' ? [required()] : [])]}
        />
      )}
      {change && 'places' in change && (
        <PlacesByHand
          key={draft.vesselId}
          seating={shown?.seating}
          stops={voyage.stops}
          places={draft.places}
          onChange={(places) => setDraft({ ...draft, places })}
        />
      )}
      {change && <Loaded query={preview}>{(data) => <Consequences change={change} preview={data} />}</Loaded>}
    </FormDialog>
  );
}
