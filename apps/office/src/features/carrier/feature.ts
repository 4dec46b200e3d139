import { ScrollText } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/carrier',
      roles: ['operator'],
      component: lazy(() => import('./terms-page.tsx')),
      menu: { section: 'planning', order: 90, icon: ScrollText, label: () => useTexts.now('terms') },
    },
  ],
});
