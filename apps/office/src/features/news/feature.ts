import { Newspaper } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/news',
      roles: ['admin'],
      component: lazy(() => import('./news-page.tsx')),
      menu: { section: 'service', order: 60, icon: Newspaper, label: () => useTexts.now('title') },
    },
  ],
});
