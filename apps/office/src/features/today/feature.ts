import { BellRing, Sunrise } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/',
      roles: ['operator'],
      component: lazy(() => import('./today-page.tsx')),
      menu: { section: 'daily', order: 0, icon: Sunrise, label: () => useTexts.now('title') },
    },
    {
      path: '/',
      roles: ['admin'],
      component: lazy(() => import('./attention-page.tsx')),
      menu: { section: 'service', order: 0, icon: BellRing, label: () => useTexts.now('attention') },
    },
  ],
});
