import { Box, Typography } from '@mui/material';
import type { CalendarDate } from '@river-ferry/domain/time';
import { daysOf, weekdayOf } from '@river-ferry/domain/timetable';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useFormat } from '../../kit/index.ts';
import { useTexts } from './texts.ts';
import { dateOnWeekday, type LineValues, WEEKDAYS } from './values.ts';

const MONTH = {
  display: 'grid',
  gap: '2px',
  gridTemplateColumns: 'repeat(7, 1fr)',
  alignContent: 'start',
  textAlign: 'center',
  '& small': { color: 'text.secondary' },
  '& button': {
    height: 44,
    p: 0,
    border: 0,
    borderRadius: '8px',
    font: 'inherit',
    cursor: 'pointer',
    bgcolor: 'transparent',
    color: 'text.secondary',
    textDecoration: 'line-through',
  },
  '& button[aria-pressed="true"]': {
    bgcolor: 'action.selected',
    color: 'primary.main',
    fontWeight: 700,
    textDecoration: 'none',
  },
  '& button.exception': { border: 2, borderColor: 'secondary.main' },
};

export function SeasonCalendar({ season }: { season: LineValues['season'] }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const { field: except } = useController<LineValues, 'season.except'>({ name: 'season.except' });
  const { field: also } = useController<LineValues, 'season.also'>({ name: 'season.also' });
  const dates = daysOf({ ...season, weekdays: WEEKDAYS, except: [], also: [] });
  const sailing = new Set(daysOf(season));
  const isRegular = (date: CalendarDate): boolean => season.weekdays.includes(weekdayOf(date));

  function toggle(date: CalendarDate): void {
    const willSail = !sailing.has(date);
    const having = (list: CalendarDate[], has: boolean): CalendarDate[] => [
      ...list.filter((each) => each !== date),
      ...(has ? [date] : []),
    ];
    except.onChange(having(season.except, !willSail && isRegular(date)));
    also.onChange(having(season.also, willSail && !isRegular(date)));
  }

  return (
    <>
      <Typography color="text.secondary">
        {`${t('sailingDays', { count: dates.filter((date) => sailing.has(date)).length })}. ${t('calendarHint')}`}
      </Typography>
      <Box display="grid" gap={3} gridTemplateColumns="repeat(auto-fill, minmax(min(280px, 100%), 1fr))">
        {[...new Set(dates.map((date) => date.slice(0, 7)))].map((month) => (
          <Box key={month} sx={MONTH}>
            <Typography
              fontWeight={600}
              gridColumn="1 / -1"
              textAlign="left"
              sx={{ '&::first-letter': { textTransform: 'uppercase' } }}
            >
              {format.date(`${month}-01`, 'month')}
            </Typography>
            {WEEKDAYS.map((weekday) => (
              <small key={weekday}>{format.date(dateOnWeekday(weekday), 'weekday')}</small>
            ))}
            {dates
              .filter((date) => date.startsWith(month))
              .map((date) => (
                <button
                  key={date}
                  type="button"
                  aria-label={format.date(date, 'full')}
                  aria-pressed={sailing.has(date)}
                  className={sailing.has(date) === isRegular(date) ? undefined : 'exception'}
                  style={{ gridColumn: weekdayOf(date) }}
                  onClick={() => toggle(date)}
                >
                  {Number(date.slice(8))}
                </button>
              ))}
          </Box>
        ))}
      </Box>
    </>
  );
}
