import { History } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/audit',
      roles: ['operator', 'admin'],
      component: lazy(() => import('./audit-page.tsx')),
      menu: { section: 'service', order: 90, icon: History, label: () => useTexts.now('title') },
    },
  ],
});
