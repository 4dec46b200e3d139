import { Ship } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/vessels',
      roles: ['operator'],
      component: lazy(() => import('./vessels-page.tsx')),
      menu: { section: 'planning', order: 20, icon: Ship, label: () => useTexts.now('vessels') },
    },
    { path: '/vessels/:id', roles: ['operator'], component: lazy(() => import('./vessel-page.tsx')) },
  ],
});
