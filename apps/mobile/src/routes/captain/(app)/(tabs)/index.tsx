import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasOnlyOwnBoat } from '../../../../features/captain/index.ts';
import { VoyagesScreen } from '../../../../features/crew/voyages-screen.tsx';

export default function Start(): ReactElement {
  return useHasOnlyOwnBoat() ? <Redirect href="/orders" /> : <VoyagesScreen />;
}
