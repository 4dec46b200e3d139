import { Skeleton } from '@mui/material';
import { lazy, type ReactNode, Suspense } from 'react';
import type { MapProps } from './drawn-map.tsx';

// The map library is larger than the rest of the page, which doesn't wait for it.
const DrawnMap = lazy(() => import('./drawn-map.tsx'));
const HEIGHT = 300;

export function PierMap(map: Omit<MapProps, 'height'>): ReactNode {
  return (
    <Suspense fallback={<Skeleton variant="rounded" height={HEIGHT} />}>
      <DrawnMap {...map} height={HEIGHT} />
    </Suspense>
  );
}
