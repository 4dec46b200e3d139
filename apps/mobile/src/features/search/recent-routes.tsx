import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { defineSetting, piersResource, useResource, useSetting } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { EmptyState, ListGroup, ListRow, Section } from '../../ui/index.ts';
import type { PierRoute } from './route-fields.tsx';
import { useTexts } from './texts.ts';

const KEPT_ROUTES = 5;

const recentRoutes = defineSetting({
  name: 'search.recentRoutes',
  schema: z.array(z.object({ from: z.string(), to: z.string() })),
  initial: [],
});

/** Takes the two piers' ids. */
export function useRememberRoute(): (from: string, to: string) => void {
  const [routes, setRoutes] = useSetting(recentRoutes);
  return (from, to) => {
    const others = routes.filter((route) => route.from !== from || route.to !== to);
    void setRoutes([{ from, to }, ...others].slice(0, KEPT_ROUTES));
  };
}

/** What a search shows until it has both piers. */
export function RecentRoutes({ onPick }: { onPick: (route: PierRoute) => void }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const [saved] = useSetting(recentRoutes);
  const { data: piers } = useResource(piersResource);
  const routes = saved.flatMap((ids) => {
    const [from, to] = [ids.from, ids.to].map((id) => piers.find((pier) => pier.id === id));
    return from && to ? [{ from, to }] : [];
  });

  if (routes.length === 0) return <EmptyState icon={Ship} title={t('startTitle')} message={t('startMessage')} />;
  return (
    <Section title={t('recent')}>
      <ListGroup>
        {routes.map((route) => (
          <ListRow
            key={route.from.id + route.to.id}
            icon={Ship}
            title={`${format.name(route.from)} — ${format.name(route.to)}`}
            onPress={() => onPick(route)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
