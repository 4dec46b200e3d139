import { Building2 } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/carriers',
      roles: ['admin'],
      component: lazy(() => import('./carriers-page.tsx')),
      menu: { section: 'service', order: 10, icon: Building2, label: () => useTexts.now('title') },
    },
    { path: '/carriers/:id', roles: ['admin'], component: lazy(() => import('./carrier-page.tsx')) },
  ],
});
