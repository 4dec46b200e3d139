import type { Departure, Destination } from '@river-ferry/contract/office/window';

/** What the cashier has on screen. When either part goes off sale, nothing takes its place: Enter must not sell that unasked. */
export interface Journey {
  departureKey: string;
  destination: Pick<Destination, 'pierId' | 'name' | 'nameEn'> | undefined;
  /** The destination is only the departure's last stop, which nobody chose. */
  isDefault: boolean;
}

export function keyOf({ voyageId, fromStop }: Departure): string {
  return `${voyageId} ${fromStop}`;
}

export function withDeparture(journey: Journey | undefined, departure: Departure): Journey {
  const departureKey = keyOf(departure);
  if (journey && !journey.isDefault) return { ...journey, departureKey };
  return { departureKey, destination: departure.destinations.at(-1), isDefault: true };
}

export function onSale(
  journey: Journey | undefined,
  departures: readonly Departure[],
): { departure?: Departure; destination?: Destination } {
  const departure = departures.find((each) => keyOf(each) === journey?.departureKey);
  const destination = departure?.destinations.find(({ pierId }) => pierId === journey?.destination?.pierId);
  return { departure, destination };
}
