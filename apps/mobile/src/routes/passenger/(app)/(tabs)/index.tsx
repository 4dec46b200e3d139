import type { ReactElement } from 'react';
import { HomeScreen } from '../../../../features/home/home-screen.tsx';
import { PressingRides } from '../../../../features/taxi/index.ts';

export default function Home(): ReactElement {
  return (
    <HomeScreen>
      <PressingRides />
    </HomeScreen>
  );
}
