import { Banknote, Store } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/window',
      roles: ['cashier'],
      component: lazy(() => import('./window-page.tsx')),
      menu: { section: 'daily', order: 30, icon: Store, label: () => useTexts.now('window') },
    },
    {
      path: '/shifts',
      roles: ['operator'],
      component: lazy(() => import('./shifts-page.tsx')),
      menu: { section: 'daily', order: 40, icon: Banknote, label: () => useTexts.now('shifts') },
    },
  ],
});
