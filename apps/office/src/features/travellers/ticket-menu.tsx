import { IconButton, Menu, MenuItem } from '@mui/material';
import type { Booking } from '@river-ferry/contract/bookings';
import { freeLaps, lapsFor } from '@river-ferry/domain/escorts';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { UserPen } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { serverNow, useUser } from '../../kit/index.ts';
import { CorrectDialog, LapChildDialog, MoveDialog, type SoldTicket } from './dialogs.tsx';
import { useTexts } from './texts.ts';

type Change = 'correct' | 'addLap' | 'move';

interface TicketMenuProps {
  booking: Pick<Booking, 'trip'> & { tickets: SoldTicket[] };
  ticket: SoldTicket;
}

/** What can still be changed about the person on a ticket. */
export function TicketMenu({ booking: { trip, tickets }, ticket }: TicketMenuProps): ReactNode {
  const t = useTexts();
  const isOperator = useUser().staff?.role === 'operator';
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  const [open, setOpen] = useState<Change | null>(null);
  const adults = lapsFor(tickets, ticket);
  const isOpenToChange = ticket.status !== 'refunded' && serverNow() < Date.parse(trip.from.leavesAt);
  const possible: [Change, boolean][] = [
    ['correct', isOperator],
    ['addLap', freeLaps(tickets).includes(ticket)],
    ['move', adults.length > 0],
  ];
  const changes = possible.flatMap(([change, isPossible]) => (isOpenToChange && isPossible ? [change] : []));
  const dialog = { ticket, onClose: () => setOpen(null) };

  function choose(change: Change): void {
    setAnchor(null);
    setOpen(change);
  }

  return (
    <>
      {changes.length > 0 && (
        <IconButton
          size="small"
          aria-label={t('menu', { code: formatTicketCode(ticket.code) })}
          aria-haspopup="menu"
          onClick={({ currentTarget }) => setAnchor(currentTarget)}
        >
          <UserPen size={18} />
        </IconButton>
      )}
      <Menu anchorEl={anchor} open={anchor !== null && changes.length > 0} onClose={() => setAnchor(null)}>
        {changes.map((change) => (
          <MenuItem key={change} onClick={() => choose(change)}>
            {t(change)}
          </MenuItem>
        ))}
      </Menu>
      {open === 'correct' && <CorrectDialog {...dialog} />}
      {open === 'addLap' && <LapChildDialog {...dialog} />}
      {open === 'move' && <MoveDialog {...dialog} adults={adults} />}
    </>
  );
}
