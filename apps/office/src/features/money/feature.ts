import { ChartColumn } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/money',
      roles: ['operator'],
      component: lazy(() => import('./money-page.tsx')),
      menu: { section: 'daily', order: 60, icon: ChartColumn, label: () => useTexts.now('title') },
    },
  ],
});
