import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { shownName } from '@river-ferry/domain/names';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IdCard from 'lucide-react-native/icons/id-card';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/index.ts';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  makeStyles,
  Perforation,
  QrCode,
  Row,
  radius,
  space,
  Text,
  useIsTextLarge,
} from '../../ui/index.ts';
import { RefundNotice } from '../payment/index.ts';
import { LegLine } from './booking-parts.tsx';
import { useTexts } from './texts.ts';
import { useTicketWords } from './words.ts';

const LARGEST_QR = 288;

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none" style={{ flexGrow: 1, flexBasis: useIsTextLarge() ? '100%' : '40%' }}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant="strong" tabular>
        {value}
      </Text>
    </Column>
  );
}

function Code({ ticket, isDrawn }: { ticket: Ticket; isDrawn: boolean }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const side = Math.min(LARGEST_QR, useWindowDimensions().width - 4 * space.lg);
  if (ticket.status === 'refunded') {
    return (
      <Column align="center" gap="sm" style={styles.returned}>
        <IconTile icon={TicketX} tone="neutral" size={64} />
        <Text variant="heading">{t(ticket.changedTo ? 'exchanged' : 'returned')}</Text>
        <Text variant="small" color="quiet" align="center">
          {t('void')}
        </Text>
        {ticket.changedTo && (
          <Button
            label={t('openNew')}
            variant="secondary"
            onPress={() => router.push(`/booking/${ticket.changedTo}`)}
          />
        )}
      </Column>
    );
  }
  return (
    <Column align="center" gap="sm">
      {ticket.usedAt && (
        <Badge tone="good" icon={CircleCheck} label={t('boarded', { time: format.time(ticket.usedAt) })} />
      )}
      {isDrawn ? <QrCode value={ticket.qr} label={t('qr')} size={side} /> : <View style={{ height: side }} />}
      <Text variant="strong" align="center" selectable tabular maxFontSizeMultiplier={1.4} style={styles.code}>
        {formatTicketCode(ticket.code)}
      </Text>
      {ticket.status === 'valid' && ticket.fareType !== 'adult' && <Badge icon={IdCard} label={t('showDocument')} />}
    </Column>
  );
}

interface BoardingPassProps {
  booking: Booking;
  ticket: Ticket;
  /** A QR is slow to draw, so only the passes in or next to view have theirs. */
  drawsQr: boolean;
}

/** The code comes first, so that it shows without scrolling on the smallest phone. */
export function BoardingPass({ booking: { trip, refunds }, ticket, drawsQr }: BoardingPassProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const words = useTicketWords();
  const styles = useStyles();
  const { previousPlaceId } = ticket;
  const isVoid = ticket.status === 'refunded';
  const ink = isVoid ? 'quiet' : 'onAction';
  const place = words.placeOf(ticket);
  return (
    <Card style={styles.pass}>
      <Row justify="space-between" wrap style={[styles.band, isVoid && styles.voidBand]}>
        <Text variant="strong" color={ink} level={2}>
          {shownName(ticket) ?? t('passenger')}
        </Text>
        <Text variant="heading" color={ink}>
          {place}
        </Text>
      </Row>
      {previousPlaceId && !isVoid && (
        <Banner
          tone="warn"
          title={t('moved')}
          message={t('movedFrom', { before: words.place(previousPlaceId), now: place })}
        />
      )}
      <View style={styles.middle}>
        <Code ticket={ticket} isDrawn={drawsQr} />
      </View>
      {refunds
        .filter(({ ticketId }) => ticketId === ticket.id)
        .map((refund) => (
          <RefundNotice key={refund.id} refund={refund} />
        ))}
      <Perforation />
      <LegLine leg={trip} muted={isVoid} />
      <Row wrap align="flex-start" gap="md">
        <Fact label={t('date')} value={format.date(trip.from.departAt)} />
        <Fact label={t('vessel')} value={trip.vesselName} />
        <Fact label={t('fare')} value={words.fare(ticket.fareType)} />
        <Fact label={t('price')} value={format.money(ticket.fare)} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pass: { flexGrow: 1 },
  band: {
    rowGap: 0,
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.action,
  },
  voidBand: { backgroundColor: colors.sunken },
  middle: { flexGrow: 1, justifyContent: 'center' },
  returned: { paddingVertical: space.xl },
  code: { letterSpacing: 1.5 },
}));
