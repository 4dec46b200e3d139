import { FileUp } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/imports',
      roles: ['operator'],
      component: lazy(() => import('./import-page.tsx')),
      menu: { section: 'planning', order: 30, icon: FileUp, label: () => useTexts.now('menu') },
    },
  ],
});
