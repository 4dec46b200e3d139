import { Button, IconButton, Skeleton } from '@mui/material';
import { deletePier, savePier } from '@river-ferry/contract/office/piers';
import { listPiers, type Pier } from '@river-ferry/contract/piers';
import { nearestOf } from '@river-ferry/domain/geo';
import { foldName } from '@river-ferry/domain/look-alikes';
import { MapPin, Plus, Trash2 } from 'lucide-react';
import { lazy, type ReactNode, Suspense, useEffect, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { v7 as uuid } from 'uuid';
import {
  ConfirmDialog,
  Empty,
  FormDialog,
  FormRow,
  Loaded,
  Page,
  Panel,
  SearchField,
  Table,
  useDone,
  useFormat,
  useKitTexts,
  usePiers,
  useRead,
  useWrite,
  ZoneInput,
} from '../../kit/index.ts';
import { pointText, readPoint } from './point-text.ts';
import { useTexts } from './texts.ts';

const PierMap = lazy(() => import('./pier-map.tsx'));
const MAP_HEIGHT = 300;
const waiting = <Skeleton variant="rounded" height={MAP_HEIGHT} />;

function Whereabouts({ isNew }: { isNew: boolean }): ReactNode {
  const t = useTexts();
  const piers = usePiers();
  const { setValue, formState } = useFormContext();
  const point = readPoint(useWatch({ name: 'point' }) ?? '');
  const likelyZone = isNew && !formState.dirtyFields.timeZone && point && nearestOf(piers, point)?.timeZone;
  useEffect(() => {
    if (likelyZone) setValue('timeZone', likelyZone);
  }, [likelyZone, setValue]);
  return (
    <>
      <FormRow min={260}>
        <TextInput
          source="point"
          label={t('point')}
          helperText={t('pointHint')}
          validate={[required(), (typed) => (readPoint(typed) ? undefined : t('badPoint'))]}
        />
        <ZoneInput source="timeZone" label={t('zone')} />
      </FormRow>
      <Suspense fallback={waiting}>
        <PierMap
          piers={piers}
          point={point}
          height={MAP_HEIGHT}
          onPoint={(at) => setValue('point', pointText(at), { shouldDirty: true, shouldValidate: true })}
        />
      </Suspense>
    </>
  );
}

function PierDialog({ pier, onClose }: { pier: Pier | null; onClose(): void }): ReactNode {
  const [t, kit, format, done] = [useTexts(), useKitTexts(), useFormat(), useDone()];
  const save = useWrite(savePier);
  const [id] = useState(() => pier?.id ?? uuid());
  const { name = '', nameEn = '', timeZone = 'Europe/Moscow' } = pier ?? {};
  const values = { name, nameEn, timeZone, point: pier ? pointText(pier) : '' };

  async function submit({ point, ...rest }: typeof values): Promise<void> {
    const at = readPoint(point);
    if (!at) throw new Error('The coordinates were not validated');
    const { voyagesChanged: voyages } = await save.mutateAsync({ params: { id }, body: { ...rest, ...at } });
    done(voyages > 0 ? t('savedFor', { voyages }) : kit('saved'));
  }
  return (
    <FormDialog
      title={pier ? format.name(pier) : t('add')}
      width="md"
      defaultValues={values}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormRow min={260}>
        <TextInput source="name" label={t('name')} validate={[required(), maxLength(200)]} autoFocus />
        <TextInput source="nameEn" label={t('nameEn')} validate={[required(), maxLength(200)]} />
      </FormRow>
      <Whereabouts isNew={!pier} />
    </FormDialog>
  );
}

export default function PiersPage(): ReactNode {
  const [t, kit, format] = [useTexts(), useKitTexts(), useFormat()];
  const remove = useWrite(deletePier);
  const [text, setText] = useState('');
  const [edited, setEdited] = useState<Pier | 'new' | null>(null);
  const [doomed, setDoomed] = useState<Pier | null>(null);
  const deletion = (pier: Pier): string => t('deletion', { name: format.name(pier) });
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
            {items.length > 0 && (
              <Suspense fallback={waiting}>
                <PierMap piers={items} height={MAP_HEIGHT} onPier={setEdited} />
              </Suspense>
            )}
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
                { title: t('zone'), cell: ({ timeZone }) => timeZone },
                {
                  title: kit('actions'),
                  align: 'right',
                  cell: (pier) => (
                    <IconButton aria-label={deletion(pier)} onClick={() => setDoomed(pier)}>
                      <Trash2 />
                    </IconButton>
                  ),
                },
              ]}
            />
          </Panel>
        )}
      </Loaded>
      {edited && <PierDialog pier={edited === 'new' ? null : edited} onClose={() => setEdited(null)} />}
      {doomed && (
        <ConfirmDialog
          title={deletion(doomed)}
          confirmLabel={kit('delete')}
          isDestructive
          onConfirm={() => remove.mutateAsync({ params: { id: doomed.id } })}
          onClose={() => setDoomed(null)}
        />
      )}
    </Page>
  );
}
