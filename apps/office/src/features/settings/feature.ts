import { Settings } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/settings',
      roles: ['admin'],
      component: lazy(() => import('./settings-page.tsx')),
      menu: { section: 'service', order: 70, icon: Settings, label: () => useTexts.now('title') },
    },
  ],
});
