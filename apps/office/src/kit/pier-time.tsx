import { Box } from '@mui/material';
import { daysBetween, wallClock } from '@river-ferry/domain/time';
import type { ReactNode } from 'react';
import { useFormat } from './i18n.ts';

/** The clock face at a pier. Beside `since`, it marks a later day and another zone. */
export function PierTime({ at, since = at }: { at: string; since?: string }): ReactNode {
  const format = useFormat();
  const [clock, start] = [wallClock(at), wallClock(since)];
  const marks = [
    daysBetween(start.date, clock.date) !== 0 && format.date(at, 'dayMonth'),
    clock.offsetMinutes !== start.offsetMinutes && format.zone(at),
  ].filter(Boolean);
  return (
    <Box component="time" dateTime={at} whiteSpace="nowrap">
      <b>{clock.time}</b>
      {marks.length > 0 && (
        <Box component="small" color="text.secondary">
          {` ${marks.join(', ')}`}
        </Box>
      )}
    </Box>
  );
}
