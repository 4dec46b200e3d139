import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AppCrash, AppRoot } from '../../shell/app-root.tsx';

export default function CaptainApp(): ReactElement {
  return <AppRoot app="captain" />;
}

export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return <AppCrash app="captain" {...props} />;
}
