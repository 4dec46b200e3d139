import { Landmark } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/payouts',
      roles: ['admin'],
      component: lazy(() => import('./payees-page.tsx')),
      menu: { section: 'service', order: 50, icon: Landmark, label: () => useTexts.now('title') },
    },
    { path: '/payouts/:kind/:id', roles: ['admin'], component: lazy(() => import('./payee-page.tsx')) },
  ],
});
