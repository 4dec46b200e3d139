import { Box, Typography } from '@mui/material';
import { findBookings } from '@river-ferry/contract/office/passengers';
import { shownName } from '@river-ferry/domain/names';
import { SearchX } from 'lucide-react';
import { type ReactNode, useCallback } from 'react';
import { useLocation, useNavigate } from 'react-router-dom';
import { Empty, Page, PagedTable, Panel, PhoneLink, SearchField, useFormat, usePages } from '../../kit/index.ts';
import { StatusBadge } from './status.tsx';
import { useTexts } from './texts.ts';

export default function PassengersPage(): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const navigate = useNavigate();
  // In the history entry, so that it survives the back button and no name gets into an address.
  const text: string = useLocation().state?.text ?? '';
  const search = useCallback(
    (typed: string) => {
      // This page stays up while a clicked booking's page loads, and must not call the operator back from it.
      const isStillHere = window.location.pathname === '/passengers';
      if (isStillHere && typed !== text) void navigate('/passengers', { state: { text: typed }, replace: true });
    },
    [navigate, text],
  );
  const pages = usePages(findBookings, { query: {}, body: { text } });
  return (
    <Page title={t('title')}>
      <Panel>
        <SearchField label={t('search')} initial={text} onSearch={search} />
        <PagedTable
          label={t('title')}
          pages={pages}
          rowKey={({ id }) => id}
          href={({ id }) => `/bookings/${id}`}
          empty={<Empty icon={SearchX} title={t('none')} hint={text && t('noneHint')} />}
          columns={[
            {
              title: t('travellers'),
              cell: ({ tickets, buyer }) =>
                tickets.map((ticket) => shownName(ticket) ?? t('unnamed')).join(', ') || (buyer?.name ?? t('unnamed')),
            },
            { title: t('phone'), cell: ({ buyer }) => <PhoneLink phone={buyer?.phone ?? null} /> },
            {
              title: t('voyage'),
              cell: ({ trip: { from, to } }) => (
                <>
                  <Box whiteSpace="nowrap">{format.dateTime(from.departAt)}</Box>
                  <Typography
                    variant="body2"
                    color="text.secondary"
                    minWidth={160}
                  >{`${format.name(from)} — ${format.name(to)}`}</Typography>
                </>
              ),
            },
            { title: t('total'), align: 'right', cell: ({ total }) => format.money(total) },
            { title: t('status'), cell: ({ status }) => <StatusBadge status={status} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}
