import { CircleOff, Scale } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useCancelledTexts } from './cancelled-texts.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/disputes',
      roles: ['admin'],
      component: lazy(() => import('./disputes-page.tsx')),
      menu: { section: 'service', order: 40, icon: Scale, label: () => useTexts.now('title') },
    },
    {
      path: '/cancelled-rides',
      roles: ['admin'],
      component: lazy(() => import('./cancelled-rides-page.tsx')),
      menu: { section: 'service', order: 45, icon: CircleOff, label: () => useCancelledTexts.now('title') },
    },
  ],
});
