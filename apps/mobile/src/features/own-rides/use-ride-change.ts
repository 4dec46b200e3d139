import { changeRide, type OwnSharedRide, type RidePlan } from '@river-ferry/contract/shared-rides';
import { useState } from 'react';
import { useAccount, useEnqueue } from '../../data/index.ts';
import { termsSeen } from '../../sync/resources/own-rides.ts';

/** Queues an edit of the ride as it stood when the form was filled, whatever has arrived since. */
export function useRideChange(ride: OwnSharedRide | undefined): (plan: RidePlan) => Promise<unknown> {
  const enqueue = useEnqueue();
  const { outbox } = useAccount();
  const [seen] = useState(() => ride && termsSeen(ride, outbox.items));
  return (plan) => enqueue(changeRide, { ...plan, seen }, { subject: plan.id });
}
