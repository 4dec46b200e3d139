import { Users } from 'lucide-react';
import { lazy } from 'react';
import { defineFeature } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default defineFeature({
  pages: [
    {
      path: '/passengers',
      roles: ['operator'],
      component: lazy(() => import('./passengers-page.tsx')),
      menu: { section: 'daily', order: 30, icon: Users, label: () => useTexts.now('title') },
    },
    { path: '/bookings/:id', roles: ['operator'], component: lazy(() => import('./booking-page.tsx')) },
  ],
});
