import { useResource } from '../../data/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import { crewTripsResource } from '../../sync/resources/crew-trips.ts';

/** A captain whom no carrier has put on a voyage, and who so has no use for the voyages tab. */
export function useHasOnlyOwnBoat(): boolean {
  const captain = useResource(captainResource).data;
  const trips = useResource(crewTripsResource);
  return captain !== null && trips.status === 'ready' && trips.data.every(({ kind }) => kind !== 'voyage');
}
