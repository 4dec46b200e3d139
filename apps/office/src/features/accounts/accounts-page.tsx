import { Button, Stack } from '@mui/material';
import { type AccountRow, findAccounts } from '@river-ferry/contract/office/accounts';
import { UserSearch } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import {
  AccountPhone,
  Badge,
  Empty,
  Loaded,
  Moment,
  Page,
  Panel,
  SearchField,
  Table,
  useRead,
} from '../../kit/index.ts';
import { LinkDialog, NumberDialog } from './dialogs.tsx';
import { useTexts } from './texts.ts';

const usesAuthenticator = ({ isAdmin, staffRole }: AccountRow): boolean => isAdmin || staffRole === 'operator';

function Person({ account: { name, email, isAdmin, staffRole } }: { account: AccountRow }): ReactNode {
  const t = useTexts();
  const lines = [email, [isAdmin && t('admin'), staffRole && t(staffRole)].filter(Boolean).join(', ')].filter(Boolean);
  return (
    <Stack>
      {name ?? '—'}
      {lines.map((line) => (
        <Stack key={line} color="text.secondary" typography="body2">
          {line}
        </Stack>
      ))}
    </Stack>
  );
}

export default function AccountsPage(): ReactNode {
  const t = useTexts();
  const [text, setText] = useState('');
  const [open, setOpen] = useState<{ dialog: 'number' | 'link'; id: string } | null>(null);
  const found = useRead(findAccounts, { body: { text } });
  const chosen = found.data?.items.find(({ id }) => id === open?.id);
  const close = (): void => setOpen(null);

  const authenticatorOf = (account: AccountRow): ReactNode => {
    if (!usesAuthenticator(account)) return '—';
    return account.hasAuthenticator ? <Badge tone="success" label={t('isSetUp')} /> : <Badge label={t('notSetUp')} />;
  };
  const actionsFor = (account: AccountRow): ReactNode => (
    <Stack direction="row" justifyContent="end" flexWrap="wrap">
      {usesAuthenticator(account) && (
        <Button onClick={() => setOpen({ dialog: 'link', id: account.id })}>{t('link')}</Button>
      )}
      <Button onClick={() => setOpen({ dialog: 'number', id: account.id })}>{t('setNumber')}</Button>
    </Stack>
  );

  return (
    <Page title={t('title')} subtitle={t('hint')}>
      <Panel>
        <SearchField label={t('search')} onSearch={setText} />
        <Loaded query={found}>
          {({ items }) => (
            <Table
              label={t('title')}
              rows={items}
              rowKey={({ id }) => id}
              empty={<Empty icon={UserSearch} title={t('none')} hint={t('noneHint')} />}
              columns={[
                { title: t('person'), cell: (account) => <Person account={account} /> },
                { title: t('phone'), cell: (account) => <AccountPhone {...account} /> },
                { title: t('signedIn'), cell: ({ signedInAt }) => (signedInAt ? <Moment at={signedInAt} /> : '—') },
                { title: t('authenticator'), cell: authenticatorOf },
                { title: t('actions'), align: 'right', cell: actionsFor },
              ]}
            />
          )}
        </Loaded>
      </Panel>
      {chosen && open?.dialog === 'number' && <NumberDialog account={chosen} onClose={close} />}
      {chosen && open?.dialog === 'link' && <LinkDialog account={chosen} onClose={close} />}
    </Page>
  );
}
