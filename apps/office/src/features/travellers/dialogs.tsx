import { Typography } from '@mui/material';
import type { Ticket } from '@river-ferry/contract/bookings';
import { getOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import {
  addLapChildInOffice,
  correctInOffice,
  getOfficeTicketHolder,
  moveLapChildInOffice,
} from '@river-ferry/contract/office/travellers';
import { versionOf } from '@river-ferry/contract/shown';
import { shownName } from '@river-ferry/domain/names';
import type { ReactNode } from 'react';
import { maxLength, required, SelectInput, TextInput } from 'react-admin';
import { ConfirmDialog, Failure, FormDialog, useCommand, useDone, useRead } from '../../kit/index.ts';
import { PersonInputs, personIn } from './person-inputs.tsx';
import { useTexts } from './texts.ts';

export type SoldTicket = Omit<Ticket, 'qr'>;

interface DialogProps {
  ticket: SoldTicket;
  onClose(): void;
}

/** Stands in for a dialog whose data could not be read. */
function NotLoaded({ title, error, onClose }: { title: string; error: unknown; onClose(): void }): ReactNode {
  if (!error) return null;
  return (
    <ConfirmDialog title={title} confirmLabel={title} canSubmit={false} onConfirm={async () => {}} onClose={onClose}>
      <Failure error={error} />
    </ConfirmDialog>
  );
}

export function CorrectDialog({ ticket: { id }, onClose }: DialogProps): ReactNode {
  const [t, done] = [useTexts(), useDone()];
  const { data: holder, error } = useRead(getOfficeTicketHolder, { params: { id } }, { gcTime: 0 });
  const correct = useCommand(correctInOffice, () => ({ what: t('correct'), done: t('corrected') }));
  if (!holder) return <NotLoaded title={t('correct')} error={error} onClose={onClose} />;
  const withDocument = holder.document !== null;
  return (
    <FormDialog
      title={t('correct')}
      submitLabel={t('saveCorrection')}
      defaultValues={{ ...holder.document, fullName: holder.fullName, reason: '' }}
      version={versionOf(correctInOffice, holder)}
      onSubmit={async (values, shown) => {
        const body = { ...personIn(values, withDocument), reason: values.reason };
        await correct.mutateAsync({ params: { id }, body, shown });
        done(t('corrected'));
      }}
      onClose={onClose}
    >
      <Typography>{t('correctHint')}</Typography>
      <PersonInputs withDocument={withDocument} needsSexAndCitizenship={holder.needsSexAndCitizenship} />
      <TextInput source="reason" label={t('reason')} validate={[required(), maxLength(300)]} />
    </FormDialog>
  );
}

export function LapChildDialog({ ticket: { id }, onClose }: DialogProps): ReactNode {
  const [t, done] = [useTexts(), useDone()];
  const { data: terms, error } = useRead(getOwnTerms);
  const add = useCommand(addLapChildInOffice, () => ({ what: t('addLap'), done: t('added') }));
  if (!terms) return <NotLoaded title={t('addLap')} error={error} onClose={onClose} />;
  const withDocument = terms.needsSexAndCitizenship;
  return (
    <FormDialog
      title={t('addLap')}
      submitLabel={t('add')}
      defaultValues={{ fullName: '', type: 'birth_cert' }}
      onSubmit={async (values) => {
        await add.mutateAsync({ params: { id }, body: personIn(values, withDocument) });
        done(t('added'));
      }}
      onClose={onClose}
    >
      <Typography>{t('addLapHint', { age: terms.lapChildMaxAge })}</Typography>
      <PersonInputs withDocument={withDocument} needsSexAndCitizenship={withDocument} isNameOptional={!withDocument} />
    </FormDialog>
  );
}

export function MoveDialog({ ticket: { id }, adults, onClose }: DialogProps & { adults: SoldTicket[] }): ReactNode {
  const [t, done] = [useTexts(), useDone()];
  const move = useCommand(moveLapChildInOffice, () => ({ what: t('move'), done: t('moved') }));
  const choices = adults.map((adult) => ({
    id: adult.id,
    name: [shownName(adult), adult.placeId].filter(Boolean).join(', '),
  }));
  return (
    <FormDialog
      title={t('move')}
      width="xs"
      submitLabel={t('saveMove')}
      defaultValues={{ to: adults[0]?.id ?? '' }}
      onSubmit={async (body) => {
        await move.mutateAsync({ params: { id }, body });
        done(t('moved'));
      }}
      onClose={onClose}
    >
      <SelectInput source="to" label={t('adult')} choices={choices} translateChoice={false} validate={required()} />
    </FormDialog>
  );
}
