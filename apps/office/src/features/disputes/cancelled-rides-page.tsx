import { Button, Stack } from '@mui/material';
import { findCancelledRides } from '@river-ferry/contract/office/cancelled-rides';
import { RIDE_KINDS, type RideKind } from '@river-ferry/domain/captain';
import { CircleOff } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Empty, LoadedPages, Page, SearchField, Segments, usePages, useSearchParam } from '../../kit/index.ts';
import { CancelledRideCard } from './cancelled-ride-card.tsx';
import { useCancelledTexts } from './cancelled-texts.ts';

export default function CancelledRidesPage(): ReactNode {
  const t = useCancelledTexts();
  const [id, setId] = useSearchParam('ride');
  const [kind, setKind] = useState<RideKind>('taxi');
  const [text, setText] = useState('');
  const pages = usePages(findCancelledRides, { query: {}, body: id ? { id } : { kind, text } });
  const actions = id ? (
    <Button variant="outlined" onClick={() => setId('')}>
      {t('all')}
    </Button>
  ) : (
    <Segments<RideKind>
      label={t('title')}
      value={kind}
      choices={RIDE_KINDS.map((each) => [each, t(each)])}
      onChange={setKind}
    />
  );
  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={actions}>
      {!id && (
        <Stack maxWidth={420}>
          <SearchField label={t('search')} onSearch={setText} />
        </Stack>
      )}
      <LoadedPages pages={pages}>
        {(rides) =>
          rides.length === 0 ? (
            <Empty icon={CircleOff} title={t(id ? 'notCancelled' : 'none')} />
          ) : (
            rides.map((ride) => <CancelledRideCard key={ride.id} ride={ride} />)
          )
        }
      </LoadedPages>
    </Page>
  );
}
