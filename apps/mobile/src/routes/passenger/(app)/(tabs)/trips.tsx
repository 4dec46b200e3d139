import type { ReactElement } from 'react';
import { useRides } from '../../../../features/taxi/index.ts';
import { TripsScreen } from '../../../../features/trips/trips-screen.tsx';

export default function Trips(): ReactElement {
  return <TripsScreen rides={useRides()} />;
}
