import { Button } from '@mui/material';
import { listVessels } from '@river-ferry/contract/office/vessels';
import { Plus, Ship } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { Empty, Loaded, Page, Panel, Table, useRead } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export default function VesselsPage(): ReactNode {
  const t = useTexts();
  const vessels = useRead(listVessels);
  const add = (
    <Button component={Link} to="/vessels/new" variant="contained" startIcon={<Plus />}>
      {t('addVessel')}
    </Button>
  );
  return (
    <Page title={t('vessels')} actions={add}>
      <Panel>
        <Loaded query={vessels}>
          {({ items }) => (
            <Table
              label={t('vessels')}
              rows={items}
              rowKey={({ id }) => id}
              href={({ id }) => `/vessels/${id}`}
              empty={<Empty icon={Ship} title={t('noVessels')} hint={t('noVesselsHint')} />}
              columns={[
                { title: t('name'), cell: (vessel) => vessel.name },
                { title: t('regNumber'), cell: (vessel) => vessel.regNumber || '—' },
                { title: t('seats'), align: 'right', cell: (vessel) => vessel.seats || '—' },
                { title: t('berths'), align: 'right', cell: (vessel) => vessel.berths || '—' },
                { title: t('capacity'), align: 'right', cell: (vessel) => vessel.capacity },
                { title: t('crew'), align: 'right', cell: (vessel) => vessel.crewCount || '—' },
              ]}
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
}
