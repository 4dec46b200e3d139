import { Box, Typography } from '@mui/material';
import type { Dispute } from '@river-ferry/contract/office/captains';
import { coordinatesText, distanceKm } from '@river-ferry/domain/geo';
import { isAwayFrom, type RideMoment } from '@river-ferry/domain/taxi';
import { wallClock } from '@river-ferry/domain/time';
import type { ReactNode } from 'react';
import { useFormat } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

/** What happened, in order, and where the boat was at each status. */
export function RideCourse({ ride }: { ride: Dispute }): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  const { pickup, dropoff, settlement, positions } = ride;
  const wasAway = isAwayFrom(pickup, positions.arrived ?? null);

  function whereAt(moment: RideMoment): string {
    const boat = positions[moment];
    if (!boat) return t('noPosition');
    const isAtEnd = moment === 'ended' && ride.status === 'finished';
    const distance = format.distance(distanceKm(boat, isAtEnd ? dropoff : pickup) * 1000);
    return `${t(isAtEnd ? 'fromDropoff' : 'fromPickup', { distance })} (${coordinatesText(boat)})`;
  }

  const events: [at: string | null, what: string, where?: string][] = [
    [ride.sharedRideId ? null : ride.acceptedAt, t('acceptedAt'), whereAt('accepted')],
    [ride.arrivedAt, t('arrivedAt'), whereAt('arrived')],
    [ride.status === 'cancelled' || wasAway ? ride.waitingSince : null, t('waitingSince')],
    [ride.startedAt, t('startedAt'), whereAt('started')],
    [ride.endedAt, t(ride.status === 'cancelled' ? 'cancelledAt' : 'endedAt'), whereAt('ended')],
    [settlement === 'waived' ? null : ride.settledAt, t(settlement === 'direct' ? 'markedDirect' : 'paidOnline')],
    [ride.disputedAt, t('disputedAt')],
  ];
  const known = events.flatMap(([at, what, where]) => (at ? [{ at, what, where }] : []));
  const when = (at: string): string =>
    wallClock(at).date === wallClock(ride.createdAt).date ? format.time(at) : format.dateTime(at);
  return (
    <Box
      component="ol"
      aria-label={t('course')}
      m={0}
      p={0}
      display="grid"
      gridTemplateColumns="fit-content(40%) 1fr"
      gap="4px 16px"
    >
      {known
        .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
        .map(({ at, what, where }) => (
          <Box component="li" key={what} display="grid" gridColumn="1 / -1" gridTemplateColumns="subgrid">
            <Typography variant="body2" fontWeight={600}>
              {when(at)}
            </Typography>
            <Typography variant="body2">
              {what}
              <Box component="span" color="text.secondary">
                {where && ` · ${where}`}
              </Box>
            </Typography>
          </Box>
        ))}
    </Box>
  );
}
