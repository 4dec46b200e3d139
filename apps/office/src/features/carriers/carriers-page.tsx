import { Button } from '@mui/material';
import { listCarriers } from '@river-ferry/contract/office/carriers';
import { Building2, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Empty, Loaded, Page, Panel, Table, useRead, useZoneName } from '../../kit/index.ts';
import { CarrierDialog } from './carrier-dialog.tsx';
import { useTexts } from './texts.ts';

export default function CarriersPage(): ReactNode {
  const t = useTexts();
  const zoneName = useZoneName();
  const [isAdding, setIsAdding] = useState(false);
  const add = (
    <Button variant="contained" startIcon={<Plus />} onClick={() => setIsAdding(true)}>
      {t('add')}
    </Button>
  );
  return (
    <Page title={t('title')} actions={add}>
      <Panel>
        <Loaded query={useRead(listCarriers)}>
          {({ items }) => (
            <Table
              label={t('title')}
              rows={items}
              rowKey={({ id }) => id}
              href={({ id }) => `/carriers/${id}`}
              empty={<Empty icon={Building2} title={t('none')} hint={t('noneHint')} />}
              columns={[
                { title: t('name'), cell: ({ name }) => name },
                { title: t('zone'), cell: ({ timeZone }) => zoneName(timeZone) },
                { title: t('staff'), align: 'right', cell: ({ staff }) => staff },
                { title: t('vessels'), align: 'right', cell: ({ vessels }) => vessels },
              ]}
            />
          )}
        </Loaded>
      </Panel>
      {isAdding && <CarrierDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
