import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AppCrash, AppRoot } from '../../shell/app-root.tsx';

export default function PassengerApp(): ReactElement {
  return <AppRoot app="passenger" />;
}

export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return <AppCrash app="passenger" {...props} />;
}
