import { findCaptains } from '@river-ferry/contract/office/captains';
import { CAPTAIN_STATUSES } from '@river-ferry/domain/captain';
import { Anchor } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import {
  Empty,
  Page,
  PagedTable,
  Panel,
  PhoneLink,
  SearchField,
  Segments,
  usePages,
  useSearchParam,
} from '../../kit/index.ts';
import { Standing } from './standing.tsx';
import { useTexts } from './texts.ts';

export default function CaptainsPage(): ReactNode {
  const t = useTexts();
  const [shown, setShown] = useSearchParam('status', 'all');
  const [text, setText] = useState('');
  const pages = usePages(findCaptains, {
    query: {},
    body: { text, status: CAPTAIN_STATUSES.find((status) => status === shown) },
  });
  const choices = (['all', ...CAPTAIN_STATUSES] as const).map((id): [string, string] => [id, t(id)]);
  return (
    <Page
      title={t('title')}
      actions={<Segments label={t('status')} value={shown} choices={choices} onChange={setShown} />}
    >
      <Panel>
        <SearchField label={t('search')} onSearch={setText} />
        <PagedTable
          label={t('title')}
          pages={pages}
          rowKey={({ id }) => id}
          href={({ id }) => `/captains/${id}`}
          empty={<Empty icon={Anchor} title={t('none')} hint={t('noneHint')} />}
          columns={[
            { title: t('captain'), cell: ({ name, boat }) => name || boat.name },
            { title: t('phone'), cell: ({ phone }) => <PhoneLink phone={phone} /> },
            { title: t('boat'), cell: ({ boat }) => `${boat.name}, ${boat.regNumber}` },
            { title: t('status'), cell: ({ status }) => <Standing status={status} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}
