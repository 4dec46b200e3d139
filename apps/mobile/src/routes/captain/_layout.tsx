import type { ReactElement } from 'react';
import { AppRoot } from '../../shell/app-root.tsx';

export default function CaptainApp(): ReactElement {
  return <AppRoot app="captain" />;
}
