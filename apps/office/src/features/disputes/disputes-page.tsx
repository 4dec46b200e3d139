import { listDisputes } from '@river-ferry/contract/office/captains';
import { Scale } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Empty, LoadedPages, Page, Segments, usePages } from '../../kit/index.ts';
import { DisputeCard } from './dispute-card.tsx';
import { useTexts } from './texts.ts';

export default function DisputesPage(): ReactNode {
  const t = useTexts();
  const [state, setState] = useState<'open' | 'settled'>('open');
  const pages = usePages(listDisputes, { query: { state } });
  const states = (
    <Segments<typeof state>
      label={t('title')}
      value={state}
      choices={[
        ['open', t('open')],
        ['settled', t('settled')],
      ]}
      onChange={setState}
    />
  );
  return (
    <Page title={t('title')} actions={states}>
      <LoadedPages pages={pages}>
        {(rides) =>
          rides.length === 0 ? (
            <Empty icon={Scale} title={t('none')} />
          ) : (
            rides.map((ride) => <DisputeCard key={ride.id} ride={ride} />)
          )
        }
      </LoadedPages>
    </Page>
  );
}
