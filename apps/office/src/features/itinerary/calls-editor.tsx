import { Box, Button, Checkbox, FormControlLabel, IconButton, Stack, Typography } from '@mui/material';
import { Call } from '@river-ferry/contract/office/itinerary';
import type { Pier } from '@river-ferry/contract/piers';
import { daysBetween, isoWithOffset, MINUTE, wallClock } from '@river-ferry/domain/time';
import { doubtfulWait, MAX_LINE_STOPS, type PierClock, timesOf } from '@river-ferry/domain/timetable';
import { BetweenHorizontalStart, Plus, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { required, TextInput } from 'react-admin';
import { useFieldArray, useWatch } from 'react-hook-form';
import { CountInput, Panel, PierInput, useFormat, usePiers } from '../../kit/index.ts';
import { useTexts } from './texts.ts';
import { blankCall, type CallValues, callsOf, type ItineraryValues } from './values.ts';

const ANY_DAY = '2000-01-10';

/** For each stop, what its times come to. It shows a slip, such as a stay of 23 hours, before anything is saved. */
function useTimings(values: readonly CallValues[], piers: readonly Pier[]): { text: string; isDoubtful: boolean }[] {
  const t = useTexts();
  const format = useFormat();
  const calls = callsOf(values);
  if (!calls.every((call) => Call.safeParse(call).success)) return [];
  const offsetOf = (pierId: string | undefined): number => piers.find(({ id }) => id === pierId)?.utcOffsetMinutes ?? 0;
  const clock: PierClock = (pierId, date, time) => Date.parse(`${date}T${time}Z`) - offsetOf(pierId) * MINUTE;
  const hasZones = new Set(calls.map((call) => offsetOf(call.pierId))).size > 1;

  return timesOf(calls, ANY_DAY, clock).map(({ arriveAt, departAt }, index, times) => {
    const arrival = isoWithOffset(arriveAt, offsetOf(calls[index]?.pierId));
    const day = daysBetween(ANY_DAY, wallClock(arrival).date);
    const previous = times[index - 1];
    const text = [
      previous && t('underWay', { duration: format.duration(arriveAt - previous.departAt) }),
      departAt > arriveAt && t('stays', { duration: format.duration(departAt - arriveAt) }),
      day > 0 && t('onDay', { number: day + 1 }),
      hasZones && format.zone(arrival),
    ]
      .filter(Boolean)
      .join(' · ');
    return { text, isDoubtful: doubtfulWait(calls, times, index) !== undefined };
  });
}

export function CallsEditor(): ReactNode {
  const t = useTexts();
  const { fields, append, insert, remove } = useFieldArray<ItineraryValues, 'calls'>({ name: 'calls' });
  const calls = useWatch<ItineraryValues, 'calls'>({ name: 'calls' });
  const timings = useTimings(calls, usePiers());
  const [wantsDays, setWantsDays] = useState(false);
  const showsDays = wantsDays || calls.some((call) => call.extraDays !== 0);
  const isFull = fields.length >= MAX_LINE_STOPS;

  return (
    <Panel title={t('stops')} hint={t('stopsHint')}>
      {fields.map(({ id }, index) => {
        const [isFirst, isLast] = [index === 0, index === fields.length - 1];
        const isRepeat = !!calls[index]?.pierId && calls[index].pierId === calls[index - 1]?.pierId;
        return (
          <Stack
            key={id}
            role="group"
            aria-label={t('stop', { number: index + 1 })}
            direction="row"
            gap={1}
            flexWrap="wrap"
            alignItems="start"
            mt={0.5}
          >
            <Box flex="1 1 220px">
              <PierInput source={`calls.${index}.pierId`} label={t('pier')} isRequired />
              <Typography
                variant="caption"
                component="p"
                px={1.75}
                pt={0.25}
                color={isRepeat ? 'error' : timings[index]?.isDoubtful ? 'warning' : 'text.secondary'}
              >
                {isRepeat ? t('samePier') : timings[index]?.text}
              </Typography>
            </Box>
            {showsDays && (
              <Box width={110}>
                {!isFirst && <CountInput source={`calls.${index}.extraDays`} label={t('extraDays')} min={0} max={6} />}
              </Box>
            )}
            <Box width={136}>
              {!isFirst && (
                <TextInput type="time" source={`calls.${index}.arrive`} label={t('arrives')} validate={required()} />
              )}
            </Box>
            <Box width={136}>
              {!isLast && (
                <TextInput type="time" source={`calls.${index}.depart`} label={t('departs')} validate={required()} />
              )}
            </Box>
            <Stack direction="row">
              <IconButton
                aria-label={t('insertStop')}
                title={t('insertStop')}
                disabled={isFull}
                onClick={() => insert(index + 1, blankCall(), { shouldFocus: false })}
              >
                <BetweenHorizontalStart />
              </IconButton>
              <IconButton
                aria-label={t('removeStop')}
                title={t('removeStop')}
                disabled={fields.length <= 2}
                onClick={() => remove(index)}
              >
                <X />
              </IconButton>
            </Stack>
          </Stack>
        );
      })}
      <Stack direction="row" gap={2} flexWrap="wrap" justifyContent="space-between">
        <Button startIcon={<Plus />} disabled={isFull} onClick={() => append(blankCall(), { shouldFocus: false })}>
          {t('addStop')}
        </Button>
        <FormControlLabel
          label={t('longLegs')}
          control={<Checkbox checked={showsDays} onChange={(_, checked) => setWantsDays(checked)} />}
        />
      </Stack>
    </Panel>
  );
}
