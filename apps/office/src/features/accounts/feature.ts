import { KeyRound } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/accounts',
      roles: ['admin'],
      component: lazy(() => import('./accounts-page.tsx')),
      menu: { section: 'service', order: 15, icon: KeyRound, label: () => useTexts.now('title') },
    },
  ],
});
