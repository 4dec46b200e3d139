import { Checkbox, FormControlLabel, Stack, Typography } from '@mui/material';
import { type OfficeBooking, refundOutsideRule } from '@river-ferry/contract/office/passengers';
import { versionOf } from '@river-ferry/contract/shown';
import { shownName } from '@river-ferry/domain/names';
import { type ReactNode, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { FormDialog, type FormShown, MoneyInput, useCommand, useDone } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function refundableTickets({ tickets }: OfficeBooking): OfficeBooking['tickets'] {
  return tickets.filter(
    ({ isLapChild, status, refundable }) => !isLapChild && (status !== 'refunded' || refundable > 0),
  );
}

export function RefundDialog({ booking, onClose }: { booking: OfficeBooking; onClose(): void }): ReactNode {
  const t = useTexts();
  const done = useDone();
  const refund = useCommand(refundOutsideRule);
  const tickets = refundableTickets(booking);
  const [ticked, setChosen] = useState(tickets.length === 1 ? tickets.map(({ id }) => id) : []);
  const chosen = ticked.filter((id) => tickets.some((ticket) => ticket.id === id));

  async function submit(
    { reason, amounts }: { reason: string; amounts: Record<string, number> },
    shown: FormShown,
  ): Promise<void> {
    const body = { reason, tickets: chosen.map((id) => ({ id, amount: amounts[id] ?? 0 })) };
    const { refunded } = await refund.mutateAsync({ params: { id: booking.id }, body, shown });
    done(t('refunding', { amount: refunded }));
  }

  return (
    <FormDialog
      title={t('outside')}
      submitLabel={t('refundNow')}
      isDestructive
      canSubmit={chosen.length > 0}
      defaultValues={{ reason: '', amounts: Object.fromEntries(tickets.map(({ id, refundable }) => [id, refundable])) }}
      version={versionOf(refundOutsideRule, booking)}
      onSubmit={submit}
      onClose={onClose}
    >
      <Typography>
        {t('outsideHint')} {booking.tender !== 'online' && t('atWindow')}
      </Typography>
      {tickets.map(({ id, placeId, refundable: max, byRule, ...names }) => {
        const name = [shownName(names) ?? t('unnamed'), placeId].filter(Boolean).join(', ');
        return (
          <Stack key={id} gap={1}>
            <FormControlLabel
              label={name}
              control={
                <Checkbox
                  checked={chosen.includes(id)}
                  onChange={(_, isOn) => setChosen(isOn ? [...chosen, id] : chosen.filter((other) => other !== id))}
                />
              }
            />
            {chosen.includes(id) && (
              <MoneyInput
                source={`amounts.${id}`}
                label={t('amountFor', { name })}
                helperText={t('amountHint', { max, byRule })}
                max={max}
                isRequired
              />
            )}
          </Stack>
        );
      })}
      <TextInput source="reason" label={t('reason')} validate={[required(), maxLength(300)]} />
    </FormDialog>
  );
}
