import { Anchor } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/captains',
      roles: ['admin'],
      component: lazy(() => import('./captains-page.tsx')),
      menu: { section: 'service', order: 30, icon: Anchor, label: () => useTexts.now('title') },
    },
    { path: '/captains/:id', roles: ['admin'], component: lazy(() => import('./captain-page.tsx')) },
  ],
});
