import { Box, Stack } from '@mui/material';
import type { Ticket } from '@river-ferry/contract/bookings';
import type { Sale, Shift } from '@river-ferry/contract/office/window';
import { shownName } from '@river-ferry/domain/names';
import { formatPhone } from '@river-ferry/domain/phone';
import { PIER_TENDERS } from '@river-ferry/domain/pier-sales';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { onOwnClock } from '@river-ferry/domain/time';
import { QRCodeSVG } from 'qrcode.react';
import { Fragment, type ReactNode } from 'react';
import { useFormat, useKitTexts, useLanguage } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function usePlaceText(): (ticket: Ticket) => string {
  const t = useTexts();
  return ({ placeId, cabinId, isLapChild }) => {
    if (placeId === null) return t(isLapChild ? 'lap' : 'anySeat');
    return cabinId ? t('berth', { cabin: cabinId, berth: placeId.slice(cabinId.length + 1) }) : placeId;
  };
}

/** On the computer's own clock: a shift belongs to no pier. */
export function useMoment(): (iso: string) => string {
  const format = useFormat();
  return (iso) => format.dateTime(onOwnClock(iso));
}

function Facts({ facts }: { facts: [label: string, value: string | null][] }): ReactNode {
  return (
    <Box
      component="dl"
      display="grid"
      gridTemplateColumns="auto 1fr"
      columnGap="3mm"
      m={0}
      sx={{ overflowWrap: 'break-word' }}
    >
      {facts
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <Box component="dd" m={0} fontWeight={700} minWidth={0}>
              {value}
            </Box>
          </Fragment>
        ))}
    </Box>
  );
}

function TicketSlip({ sale, ticket }: { sale: Sale; ticket: Ticket }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const placeText = usePlaceText();
  const rule = describeReturnRule(sale.returnRule, useLanguage());
  const { from, to, vesselName, carrierName, supportPhone } = sale.trip;
  const crossesZones = format.zone(from.departAt) !== format.zone(to.arriveAt);
  const when = (iso: string): string => `${format.dateTime(iso)}${crossesZones ? ` (${format.zone(iso)})` : ''}`;
  return (
    <article className="slip">
      <Stack alignItems="center" flexShrink={0}>
        <QRCodeSVG
          value={ticket.qr}
          level="M"
          marginSize={4}
          title={t('qr')}
          style={{ width: '56mm', height: '56mm' }}
        />
        <Box fontFamily="ui-monospace, monospace" fontSize="12pt" fontWeight={700}>
          {formatTicketCode(ticket.code)}
        </Box>
      </Stack>
      <Stack gap="2mm" minWidth={0}>
        <div>{[t('ticket'), carrierName, supportPhone && formatPhone(supportPhone)].filter(Boolean).join(' · ')}</div>
        <Box fontSize="14pt" fontWeight={700} lineHeight={1.15}>{`${format.name(from)} → ${format.name(to)}`}</Box>
        <Facts
          facts={[
            [t('departs'), when(from.departAt)],
            [t('arrives'), when(to.arriveAt)],
            [t('vessel'), vesselName],
            [t('seat'), placeText(ticket)],
            [t('passenger'), shownName(ticket)],
            [t('fare'), `${kit(ticket.fareType)}, ${format.money(ticket.fare)}`],
          ]}
        />
        <Box fontSize="8pt">
          {[`${rule.join('. ')}.`, sale.tender !== 'online' && t('atWindow'), t('notReceipt')]
            .filter(Boolean)
            .join(' ')}
        </Box>
      </Stack>
    </article>
  );
}

export function TicketSlips({ sale }: { sale: Sale }): ReactNode {
  return sale.tickets
    .filter(({ status }) => status !== 'refunded')
    .map((ticket) => <TicketSlip key={ticket.id} sale={sale} ticket={ticket} />);
}

export function ShiftSlip({ shift }: { shift: Shift }): ReactNode {
  const t = useTexts();
  const { money } = useFormat();
  const moment = useMoment();
  return (
    <article className="slip">
      <Facts
        facts={[
          [t('shift'), t(`kind_${shift.kind}`)],
          [t('seller'), shift.sellerName],
          [t('opened'), moment(shift.openedAt)],
          [t('closed'), shift.closedAt && moment(shift.closedAt)],
          [t('sales'), String(shift.sales)],
          ...PIER_TENDERS.flatMap((tender) =>
            (['taken', 'paidOut', 'net'] as const).map((part): [string, string] => [
              `${t(tender)}: ${t(part).toLowerCase()}`,
              money(shift[tender][part]),
            ]),
          ),
          [t('counted'), shift.countedCash === null ? null : money(shift.countedCash)],
        ]}
      />
    </article>
  );
}
