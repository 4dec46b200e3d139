import type { ReactElement } from 'react';
import { AppRoot } from '../../shell/app-root.tsx';

export default function PassengerApp(): ReactElement {
  return <AppRoot app="passenger" />;
}
