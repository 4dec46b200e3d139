import type { BookingStatus, TicketStatus } from '@river-ferry/domain/booking';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

type Status = BookingStatus | TicketStatus;

const TONES: Partial<Record<Status, Tone>> = {
  paid: 'success',
  valid: 'success',
  used: 'primary',
  held: 'warning',
  partly_refunded: 'warning',
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  return <Badge tone={TONES[status]} label={useTexts()(status)} />;
}
