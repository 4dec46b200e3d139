import { listPayees, PAYEE_KINDS } from '@river-ferry/contract/office/payouts';
import { Landmark } from 'lucide-react';
import type { ReactNode } from 'react';
import { Empty, Loaded, Page, Panel, Segments, Table, useFormat, useRead, useSearchParam } from '../../kit/index.ts';
import { amountsOf } from './amounts.ts';
import { useTexts } from './texts.ts';

export default function PayeesPage(): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  const [shown, setShown] = useSearchParam('of');
  const kind = shown === 'captain' ? shown : 'carrier';
  const kinds = (
    <Segments label={t('payee')} value={kind} choices={PAYEE_KINDS.map((id) => [id, t(id)])} onChange={setShown} />
  );
  return (
    <Page title={t('title')} subtitle={t('hint')} actions={kinds}>
      <Panel>
        <Loaded query={useRead(listPayees, { params: { kind } })}>
          {({ items }) => (
            <Table
              label={t(kind)}
              rows={items}
              rowKey={({ id }) => id}
              href={({ id }) => `/payouts/${kind}/${id}`}
              empty={<Empty icon={Landmark} title={t('none')} />}
              columns={[
                { title: t('payee'), cell: ({ name }) => name },
                ...amountsOf(kind).map((name) => ({
                  title: t(name),
                  align: 'right' as const,
                  cell: (payee: (typeof items)[number]) => format.money(payee[name]),
                })),
              ]}
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
}
