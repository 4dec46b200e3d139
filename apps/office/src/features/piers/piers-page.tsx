import { Button } from '@mui/material';
import { deletePier } from '@river-ferry/contract/office/piers';
import { listPiers, type Pier } from '@river-ferry/contract/piers';
import { foldName } from '@river-ferry/domain/look-alikes';
import { MapPin, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import {
  Empty,
  Loaded,
  Page,
  Panel,
  RemoveButton,
  SearchField,
  Table,
  useFormat,
  useKitTexts,
  usePiers,
  useRead,
  useWrite,
  useZoneName,
} from '../../kit/index.ts';
import { PierDialog } from './pier-dialog.tsx';
import { PierMap } from './pier-map.tsx';
import { pointText } from './point-text.ts';
import { useTexts } from './texts.ts';

export default function PiersPage(): ReactNode {
  const [t, kit, format] = [useTexts(), useKitTexts(), useFormat()];
  const remove = useWrite(deletePier);
  const [text, setText] = useState('');
  const [edited, setEdited] = useState<Pier | 'new' | null>(null);
  const latest = usePiers().find(({ id }) => edited !== 'new' && id === edited?.id);
  const zoneName = useZoneName();
  const add = (
    <Button variant="contained" startIcon={<Plus />} onClick={() => setEdited('new')}>
      {t('add')}
    </Button>
  );
  return (
    <Page title={t('title')} actions={add}>
      <Loaded query={useRead(listPiers)}>
        {({ items }) => (
          <Panel>
            {items.length > 0 && <PierMap piers={items} onPier={setEdited} />}
            <SearchField label={t('search')} onSearch={setText} />
            <Table<Pier>
              label={t('title')}
              rows={items
                .filter(({ name, nameEn }) => foldName(`${name} ${nameEn}`).includes(foldName(text)))
                .sort((a, b) => format.name(a).localeCompare(format.name(b)))}
              rowKey={({ id }) => id}
              empty={<Empty icon={MapPin} title={t('none')} />}
              columns={[
                {
                  title: t('pier'),
                  cell: (pier) => (
                    <Button sx={{ ml: -2, textAlign: 'left' }} onClick={() => setEdited(pier)}>
                      {format.name(pier)}
                    </Button>
                  ),
                },
                { title: t('point'), cell: pointText },
                { title: t('zone'), cell: ({ timeZone }) => zoneName(timeZone) },
                {
                  title: kit('actions'),
                  align: 'right',
                  cell: (pier) => (
                    <RemoveButton
                      question={t('deletion', { name: format.name(pier) })}
                      onDelete={() => remove.mutateAsync({ params: { id: pier.id } })}
                    />
                  ),
                },
              ]}
            />
          </Panel>
        )}
      </Loaded>
      {edited && <PierDialog pier={edited === 'new' ? null : (latest ?? edited)} onClose={() => setEdited(null)} />}
    </Page>
  );
}
