import { MapPin } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/piers',
      roles: ['admin'],
      component: lazy(() => import('./piers-page.tsx')),
      menu: { section: 'service', order: 20, icon: MapPin, label: () => useTexts.now('title') },
    },
  ],
});
