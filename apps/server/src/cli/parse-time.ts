import { TimeInput } from '@river-ferry/contract/fields';
import type { Instant } from '@river-ferry/domain/time';
import { InvalidArgumentError } from 'commander';

/** A bare date is its midnight in UTC. */
export function parseTime(text: string): Instant {
  const time = text.replace(/^\d{4}-\d\d-\d\d$/, '$&T00:00Z').replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
  if (!TimeInput.safeParse(time).success || time < '1971') {
    throw new InvalidArgumentError('Give a time after 1970 with its zone, such as 2027-06-01T09:00:00Z.');
  }
  return Date.parse(time);
}
