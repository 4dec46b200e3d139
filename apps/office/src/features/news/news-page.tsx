import { Button, Stack } from '@mui/material';
import { deleteNews, listOfficeNews, type OfficeNews } from '@river-ferry/contract/office/news';
import { Newspaper, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import {
  Badge,
  Empty,
  Moment,
  Page,
  PagedTable,
  Panel,
  Photo,
  RemoveButton,
  serverNow,
  useFormat,
  useKitTexts,
  usePages,
  useWrite,
} from '../../kit/index.ts';
import { NewsDialog } from './news-dialog.tsx';
import { useTexts } from './texts.ts';

export default function NewsPage(): ReactNode {
  const [t, kit, format] = [useTexts(), useKitTexts(), useFormat()];
  const pages = usePages(listOfficeNews, { query: {} });
  const remove = useWrite(deleteNews);
  const [edited, setEdited] = useState<OfficeNews | 'new' | null>(null);
  const latest = pages.data?.pages
    .flatMap(({ items }) => items)
    .find(({ id }) => edited !== 'new' && id === edited?.id);
  const titleOf = (item: OfficeNews): string => format.name({ name: item.title, nameEn: item.titleEn });
  const when = ({ publishedAt }: OfficeNews): ReactNode => (
    <Stack alignItems="start" gap={0.5}>
      <Moment at={publishedAt} />
      {Date.parse(publishedAt) > serverNow() && <Badge tone="warning" label={t('scheduled')} />}
    </Stack>
  );
  const add = (
    <Button variant="contained" startIcon={<Plus />} onClick={() => setEdited('new')}>
      {t('add')}
    </Button>
  );
  return (
    <Page title={t('title')} actions={add}>
      <Panel>
        <PagedTable
          label={t('title')}
          pages={pages}
          rowKey={({ id }) => id}
          empty={<Empty icon={Newspaper} title={t('none')} hint={t('noneHint')} />}
          columns={[
            { title: t('picture'), cell: ({ photoId }) => <Photo id={photoId} alt="" width={80} /> },
            {
              title: t('title'),
              cell: (item) => (
                <Button sx={{ ml: -2, textAlign: 'left' }} onClick={() => setEdited(item)}>
                  {titleOf(item)}
                </Button>
              ),
            },
            { title: t('kind'), cell: ({ kind }) => t(kind) },
            { title: t('publishedAt'), cell: when },
            {
              title: kit('actions'),
              align: 'right',
              cell: (item) => (
                <RemoveButton
                  question={t('deletion', { name: titleOf(item) })}
                  onDelete={() => remove.mutateAsync({ params: { id: item.id } })}
                />
              ),
            },
          ]}
        />
      </Panel>
      {edited && <NewsDialog item={edited === 'new' ? null : (latest ?? edited)} onClose={() => setEdited(null)} />}
    </Page>
  );
}
