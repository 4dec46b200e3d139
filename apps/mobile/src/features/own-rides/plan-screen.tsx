import { zodResolver } from '@hookform/resolvers/zod';
import type { Captain } from '@river-ferry/contract/captains';
import { type OwnSharedRide, publishRide, RidePlan } from '@river-ferry/contract/shared-rides';
import { nearestOf } from '@river-ferry/domain/geo';
import { isPublishableTime, MAX_DAYS_AHEAD } from '@river-ferry/domain/shared-ride';
import { isoWithOffset, MINUTE, wallClock } from '@river-ferry/domain/time';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { piersResource, useEnqueue, usePhone, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import { isWaitingRide } from '../../sync/resources/own-rides.ts';
import { Button, DiscardGuard, FormField, goBack, SavedDataState, Screen, submitter } from '../../ui/index.ts';
import { FareField, fareAsTyped, Standing, TypedFare } from '../captain/index.ts';
import { DayStrip, useTodayAt } from '../search/index.ts';
import { type DraftRoute, RouteEditor } from './route-editor.tsx';
import { MoreSeatsForm, SeatsField } from './seats.tsx';
import { useTexts } from './texts.ts';
import { readTime } from './typed-time.ts';
import { useRideChange } from './use-ride-change.ts';
import { WithRide } from './with-ride.tsx';

const TypedPlan = z.object({
  points: z
    .custom<DraftRoute>()
    .transform((points): unknown => points)
    .pipe(RidePlan.shape.points),
  /** Null is today at the start, which may change with the start. */
  date: z.string().nullable(),
  time: z.string().transform(readTime).pipe(z.string()),
  seats: RidePlan.shape.seats,
  seatPrice: TypedFare,
});

function PlanForm({ captain, ride }: { captain: Captain; ride?: OwnSharedRide }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const enqueue = useEnqueue();
  const change = useRideChange(ride);
  const { link } = usePhone();
  const piers = useResource(piersResource).data;
  const { capacity } = captain.boat;
  const { control, formState, handleSubmit, setError, watch } = useForm({
    resolver: zodResolver(TypedPlan),
    defaultValues: {
      points: ride?.points.map((point) => ({ lat: point.lat, lon: point.lon, name: format.name(point) })) ?? [
        null,
        null,
      ],
      date: ride ? wallClock(ride.departAt).date : null,
      time: ride ? wallClock(ride.departAt).time : '',
      seats: ride?.seats ?? capacity,
      seatPrice: fareAsTyped(ride?.seatPrice),
    },
  });
  const [start] = watch('points');
  const pier = (start && nearestOf(piers, start)) ?? piers[0];
  const offset = pier?.utcOffsetMinutes ?? 0;
  const today = useTodayAt(pier);
  const typedTime = readTime(watch('time'));

  const submit = submitter({ control, handleSubmit }, async ({ date, time, ...terms }) => {
    const [departAt, now] = [Date.parse(`${date ?? today}T${time}Z`) - offset * MINUTE, link.now()];
    if (!isPublishableTime(departAt, now)) {
      const message = departAt <= now ? t('timePast') : t('timeTooFar', { days: MAX_DAYS_AHEAD });
      return setError('time', { type: 'worded', message }, { shouldFocus: true });
    }
    const id = ride?.id ?? randomUUID();
    const plan = { ...terms, id, departAt: isoWithOffset(departAt, offset), isLocalTime: true };
    await (ride ? change(plan) : enqueue(publishRide, plan, { subject: id }));
    if (ride) goBack(`/ride/${id}`);
    else router.replace(`/ride/${id}`);
  });

  return (
    <Screen
      title={t(ride ? 'changeTitle' : 'newTitle')}
      footer={<Button label={t(ride ? 'save' : 'publish')} busy={formState.isSubmitting} onPress={submit} />}
    >
      <Controller
        control={control}
        name="points"
        render={({ field: { value, onChange }, fieldState: { invalid } }) => (
          <RouteEditor
            points={value}
            onChange={onChange}
            error={invalid ? t(value.includes(null) ? 'routeMissing' : 'routeRepeats') : undefined}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DayStrip today={today} value={field.value ?? today} onChange={field.onChange} />}
      />
      <FormField
        control={control}
        name="time"
        label={t('time')}
        placeholder="09:30"
        hint={
          start && typedTime
            ? t('timeHint', { time: typedTime, zone: format.zone(isoWithOffset(0, offset)) })
            : undefined
        }
        invalidText={t('timeInvalid')}
        inputMode="decimal"
        autoComplete="off"
      />
      <FormField control={control} name="seatPrice" label={t('seatPrice')} hint={t('fixedLater')} as={FareField} />
      <Controller
        control={control}
        name="seats"
        render={({ field }) => <SeatsField value={field.value} min={1} capacity={capacity} onChange={field.onChange} />}
      />
      <DiscardGuard when={formState.isDirty && !formState.isSubmitting} />
    </Screen>
  );
}

function ForVerified({ ride }: { ride?: OwnSharedRide }): ReactElement {
  const t = useTexts();
  const saved = useResource(captainResource);
  if (saved.data?.status === 'verified' && ride && (ride.bookings.length > 0 || !isWaitingRide(ride)))
    return <MoreSeatsForm ride={ride} capacity={saved.data.boat.capacity} />;
  if (saved.data?.status === 'verified') return <PlanForm captain={saved.data} ride={ride} />;
  return (
    <Screen title={t('ride')}>
      {saved.status === 'ready' ? <Standing captain={saved.data} /> : <SavedDataState of={saved} />}
    </Screen>
  );
}

export function NewRideScreen(): ReactElement {
  return <ForVerified />;
}

export function ChangeRideScreen(): ReactElement {
  return <WithRide>{(ride) => <ForVerified ride={ride} />}</WithRide>;
}
