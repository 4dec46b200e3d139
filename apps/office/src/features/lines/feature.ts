import { Route } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/lines',
      roles: ['operator'],
      component: lazy(() => import('./lines-page.tsx')),
      menu: { section: 'planning', order: 10, icon: Route, label: () => useTexts.now('lines') },
    },
    { path: '/lines/:id', roles: ['operator'], component: lazy(() => import('./line-page.tsx')) },
  ],
});
