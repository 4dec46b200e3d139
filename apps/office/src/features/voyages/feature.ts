import { CalendarDays } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/voyages',
      roles: ['operator'],
      component: lazy(() => import('./voyages-page.tsx')),
      menu: { section: 'daily', order: 20, icon: CalendarDays, label: () => useTexts.now('voyages') },
    },
    { path: '/voyages/new', roles: ['operator'], component: lazy(() => import('./new-voyage-page.tsx')) },
    { path: '/voyages/:id', roles: ['operator'], component: lazy(() => import('./voyage-page.tsx')) },
    { path: '/voyages/:id/manifest', roles: ['operator'], component: lazy(() => import('./manifest-page.tsx')) },
  ],
});
