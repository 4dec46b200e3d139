import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';

export default defineFeature({
  panels: { voyage: lazy(() => import('./voyage-keeps.tsx')), line: lazy(() => import('./line-keeps.tsx')) },
});
