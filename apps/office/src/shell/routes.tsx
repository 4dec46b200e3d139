import { Button } from '@mui/material';
import { Compass, LifeBuoy } from 'lucide-react';
import { type ReactNode, Suspense } from 'react';
import { Link, Navigate, useLocation } from 'react-router-dom';
import { useOwnPages } from '../kit/feature.ts';
import { Empty, Page } from '../kit/index.ts';
import { Waiting } from '../kit/states.tsx';
import { useMenu } from './menu.tsx';
import { useTexts } from './texts.ts';

export function PageAt({ path }: { path: string }): ReactNode {
  const page = useOwnPages().find((each) => each.path === path);
  const first = useMenu()[0]?.entries[0];
  const { pathname } = useLocation();
  if (!page) return path === '/' && first ? <Navigate to={first.path} replace /> : <NoPage />;
  return (
    <Suspense key={pathname} fallback={<Waiting />}>
      <page.component />
    </Suspense>
  );
}

export function NoPage(): ReactNode {
  const t = useTexts();
  const home = (
    <Button component={Link} to="/">
      {t('home')}
    </Button>
  );
  return (
    <Page title={t('noPage')}>
      <Empty icon={Compass} title={t('noPageHint')} action={home} />
    </Page>
  );
}

/** Also what a page shows when its code couldn't be fetched, as after an upgrade. */
export function Crash(): ReactNode {
  const t = useTexts();
  return (
    <Empty
      icon={LifeBuoy}
      title={t('crashed')}
      action={<Button onClick={() => window.location.reload()}>{t('reload')}</Button>}
    />
  );
}
