import { Stack, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { Day } from '@river-ferry/contract/fields';
import { ClockTime } from '@river-ferry/contract/office/itinerary';
import { MAX_OTHER_STARTS, Season } from '@river-ferry/contract/office/lines';
import { MAX_SEASON_DAYS } from '@river-ferry/domain/timetable';
import type { ReactNode } from 'react';
import { DateInput, required, TextInput } from 'react-admin';
import { useController, useWatch } from 'react-hook-form';
import { FormRow, Panel, useFormat, useKitTexts } from '../../kit/index.ts';
import { SeasonCalendar } from './season-calendar.tsx';
import { useTexts } from './texts.ts';
import { dateOnWeekday, type LineValues, startsOf, WEEKDAYS } from './values.ts';

export function SeasonPanel(): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const { field: weekdays } = useController<LineValues, 'season.weekdays'>({ name: 'season.weekdays' });
  const season = Season.safeParse(useWatch<LineValues, 'season'>({ name: 'season' })).data;
  const isDay = (day: string): string | undefined => (Day.safeParse(day).success ? undefined : kit('invalid'));
  const endsRightly = (_: string, values: LineValues): string | undefined =>
    Season.safeParse(values.season).success ? undefined : t('badSeason', { max: MAX_SEASON_DAYS });
  const areTimes = (typed: string | null): string | undefined =>
    ClockTime.array().max(MAX_OTHER_STARTS).safeParse(startsOf(typed)).success
      ? undefined
      : t('badStarts', { max: MAX_OTHER_STARTS });

  return (
    <Panel title={t('season')}>
      <FormRow min={340}>
        <Stack direction="row" gap={1}>
          <DateInput source="season.firstDay" label={t('firstDay')} validate={[required(), isDay]} />
          <DateInput source="season.lastDay" label={t('lastDay')} validate={[required(), endsRightly]} />
        </Stack>
        <TextInput
          source="otherStarts"
          label={t('otherStarts')}
          helperText={t('otherStartsHint')}
          validate={areTimes}
        />
      </FormRow>
      <ToggleButtonGroup
        aria-label={t('weekdays')}
        value={weekdays.value}
        onChange={(_, days: number[]) => weekdays.onChange(days.toSorted())}
        sx={{ flexWrap: 'wrap' }}
      >
        {WEEKDAYS.map((weekday) => (
          <ToggleButton key={weekday} value={weekday}>
            {format.date(dateOnWeekday(weekday), 'weekday')}
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      {season && <SeasonCalendar season={season} />}
    </Panel>
  );
}
