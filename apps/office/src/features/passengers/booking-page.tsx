import { Button, Stack } from '@mui/material';
import { getOfficeBooking, type OfficeBooking, resendTickets } from '@river-ferry/contract/office/passengers';
import { shownName } from '@river-ferry/domain/names';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { SECOND } from '@river-ferry/domain/time';
import { Mail, Undo2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useParams } from 'react-router-dom';
import {
  Facts,
  Failure,
  Loaded,
  Moment,
  Page,
  Panel,
  PhoneLink,
  ReturnRuleText,
  Table,
  useCommand,
  useDone,
  useFormat,
  useKitTexts,
  useRead,
  VoyageName,
} from '../../kit/index.ts';
import { TicketMenu } from '../travellers/index.ts';
import { RefundDialog, refundableTickets } from './refund-dialog.tsx';
import { StatusBadge } from './status.tsx';
import { useTexts } from './texts.ts';

function BookingView({ booking }: { booking: OfficeBooking }): ReactNode {
  const [t, kit, format, done] = [useTexts(), useKitTexts(), useFormat(), useDone()];
  const resend = useCommand(resendTickets);
  const [isRefunding, setIsRefunding] = useState(false);
  const { id, trip, buyer, tickets, payments, refunds } = booking;
  const email = tickets.some(({ status }) => status !== 'refunded') && buyer?.email;
  const entries = [
    ...payments.map((payment) => ({ ...payment, name: t('payment') })),
    ...refunds.map((refund) => ({ ...refund, name: t('refund'), amount: -refund.amount })),
  ];
  const actions = (
    <>
      {email && (
        <Button
          variant="outlined"
          startIcon={<Mail />}
          loading={resend.isPending}
          onClick={() => resend.mutate({ params: { id }, body: {} }, { onSuccess: () => done(t('resent', { email })) })}
        >
          {t('resend')}
        </Button>
      )}
      {refundableTickets(booking).length > 0 && (
        <Button variant="outlined" color="error" startIcon={<Undo2 />} onClick={() => setIsRefunding(true)}>
          {t('outside')}
        </Button>
      )}
    </>
  );
  return (
    <Page title={t('booking')} subtitle={<StatusBadge status={booking.status} />} back="/passengers" actions={actions}>
      <Failure error={resend.error} />
      <Panel>
        <Facts
          of={[
            [t('voyage'), <VoyageName key="voyage" voyage={{ ...trip, departAt: trip.from.departAt }} />],
            [t('buyer'), buyer?.name],
            [t('phone'), buyer && <PhoneLink key="phone" phone={buyer.phone} />],
            [t('email'), buyer?.email],
            [t('bought'), <Moment key="at" at={booking.createdAt} />],
            [t('total'), format.money(booking.total)],
            [t('paidBy'), t(booking.tender)],
          ]}
        />
      </Panel>
      {tickets.length > 0 && (
        <Panel title={t('tickets')}>
          <Table
            label={t('tickets')}
            rows={tickets}
            rowKey={(ticket) => ticket.id}
            columns={[
              {
                title: t('travellers'),
                cell: (ticket) => `${shownName(ticket) ?? t('unnamed')} · ${kit(ticket.fareType)}`,
              },
              { title: t('code'), cell: ({ code }) => formatTicketCode(code) },
              {
                title: t('place'),
                cell: ({ placeId, lapOf }) =>
                  placeId ?? [t('lap'), tickets.find((each) => each.id === lapOf)?.placeId].filter(Boolean).join(', '),
              },
              { title: t('fare'), align: 'right', cell: ({ fare }) => format.money(fare) },
              {
                title: t('status'),
                cell: (ticket) => (
                  <Stack direction="row" gap={1} alignItems="center" justifyContent="space-between">
                    <StatusBadge status={ticket.status} />
                    <TicketMenu booking={booking} ticket={ticket} />
                  </Stack>
                ),
              },
            ]}
          />
        </Panel>
      )}
      {entries.length > 0 && (
        <Panel title={t('money')}>
          <Table
            label={t('money')}
            rows={entries}
            rowKey={(entry) => entry.id}
            columns={[
              { title: t('entry'), cell: ({ name }) => name },
              { title: t('total'), align: 'right', cell: ({ amount }) => format.money(amount) },
              { title: t('status'), cell: ({ status }) => t(`money_${status}`) },
            ]}
          />
        </Panel>
      )}
      <Panel title={t('rule')}>
        <ReturnRuleText rule={booking.returnRule} />
      </Panel>
      {isRefunding && <RefundDialog booking={booking} onClose={() => setIsRefunding(false)} />}
    </Page>
  );
}

export default function BookingPage(): ReactNode {
  const { id = '' } = useParams();
  const booking = useRead(getOfficeBooking, { params: { id } }, { refetchInterval: 5 * SECOND });
  return <Loaded query={booking}>{(data) => <BookingView booking={data} />}</Loaded>;
}
