import { Box, Button, Stack, Typography } from '@mui/material';
import type { Ticket } from '@river-ferry/contract/bookings';
import { payOwed, returnAtWindow, type Sale, voidSale } from '@river-ferry/contract/office/window';
import type { Kopecks } from '@river-ferry/domain/money';
import { shownName } from '@river-ferry/domain/names';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { type ReactNode, useState } from 'react';
import { Badge, ConfirmDialog, useCommand, useDone, useFormat, useKitTexts } from '../../kit/index.ts';
import { TicketMenu } from '../travellers/index.ts';
import { usePrint } from './printer.tsx';
import { TicketSlips, usePlaceText } from './slips.tsx';
import { useTexts } from './texts.ts';

const TONES = { valid: 'success', used: 'primary', refunded: 'neutral' } as const;

interface PayOutProps {
  route: typeof returnAtWindow | typeof payOwed | typeof voidSale;
  id: string;
  sale: Sale;
  refund: Kopecks;
  label: string;
  title: string;
  terms?: string;
}

/** A button with its confirmation. The amount stays live, so after a refusal the dialog shows the new one. */
function PayOut({ route, id, sale, refund, label, title, terms }: PayOutProps): ReactNode {
  const t = useTexts();
  const done = useDone();
  const [isAsking, setAsking] = useState(false);
  const handOver = t(sale.tender === 'cash' ? 'back_cash' : 'back_terminal', { refund });
  const payOut = useCommand(route as typeof payOwed, () => ({ what: label, done: `${handOver} ${t('unlessGiven')}` }));
  return (
    <>
      <Button size="small" variant={route === payOwed ? 'contained' : 'text'} onClick={() => setAsking(true)}>
        {label}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={title}
          confirmLabel={label}
          onClose={() => setAsking(false)}
          onConfirm={() => payOut.mutateAsync({ params: { id }, body: { refund } }).then(() => done(handOver))}
        >
          {terms && <Typography>{terms}</Typography>}
          <Typography fontWeight={700}>{handOver}</Typography>
          <Typography color="text.secondary">{t('confirmFirst')}</Typography>
        </ConfirmDialog>
      )}
    </>
  );
}

function TicketLine({ sale, ticket }: { sale: Sale; ticket: Ticket }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const placeText = usePlaceText();
  const { refund = 0, refundPct = 0, obstacle } = sale.quotes[ticket.id] ?? {};
  const hasLapChild = sale.tickets.some(({ lapOf }) => lapOf === ticket.id);
  const isSoldHere = sale.tender !== 'online';
  const whyNot = isSoldHere && (obstacle === 'too_late' || obstacle === 'departed') && t(obstacle);
  return (
    <Stack direction="row" columnGap={1} alignItems="center" flexWrap="wrap">
      <Box flex="1 1 130px" minWidth={0} sx={{ overflowWrap: 'anywhere' }}>
        <Typography variant="body2">
          {[shownName(ticket), kit(ticket.fareType), placeText(ticket)].filter(Boolean).join(' · ')}
        </Typography>
        <Typography variant="body2" color="text.secondary">
          {formatTicketCode(ticket.code)}
          {whyNot && (
            <Box component="span" display="block">
              {whyNot}
            </Box>
          )}
        </Typography>
      </Box>
      <Badge tone={TONES[ticket.status]} label={t(ticket.status)} />
      <TicketMenu booking={sale} ticket={ticket} />
      {isSoldHere && obstacle === null && (
        <PayOut
          route={returnAtWindow}
          id={ticket.id}
          sale={sale}
          refund={refund}
          label={t('return', { refund })}
          title={t('returnTitle')}
          terms={[t('returnTerms', { pct: refundPct, fare: ticket.fare }), hasLapChild && t('withLapChild')]
            .filter(Boolean)
            .join(' ')}
        />
      )}
    </Stack>
  );
}

export function FoundSale({ sale }: { sale: Sale }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const print = usePrint();
  const { id, trip, owed, voidRefund } = sale;
  const paid = sale.tender === 'online' ? t('returnsOnline') : t(sale.tender);
  return (
    <Stack component="li" gap={1} py={1.5} borderTop={1} borderColor="divider">
      <div>
        <Typography fontWeight={600}>{`${format.name(trip.from)} → ${format.name(trip.to)}`}</Typography>
        <Typography variant="body2" color="text.secondary">
          {[format.dateTime(trip.from.departAt), format.money(sale.total), paid].join(' · ')}
        </Typography>
        {trip.status === 'cancelled' && <Badge tone="error" label={t('cancelled')} />}
      </div>
      {sale.tickets.map((ticket) => (
        <TicketLine key={ticket.id} sale={sale} ticket={ticket} />
      ))}
      <Stack direction="row" gap={1} flexWrap="wrap">
        {owed > 0 && (
          <PayOut
            route={payOwed}
            id={id}
            sale={sale}
            refund={owed}
            label={t('payOwed', { refund: owed })}
            title={t('owedTitle')}
          />
        )}
        {sale.status !== 'refunded' && (
          <Button size="small" variant="outlined" onClick={() => print(<TicketSlips sale={sale} />)}>
            {t('reprint')}
          </Button>
        )}
        {voidRefund !== null && (
          <PayOut
            route={voidSale}
            id={id}
            sale={sale}
            refund={voidRefund}
            label={t('void')}
            title={t('voidTitle')}
            terms={t('voidTerms')}
          />
        )}
      </Stack>
    </Stack>
  );
}
