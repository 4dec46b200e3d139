import { createLink, getLink, revokeLink } from '@river-ferry/contract/links';
import type { LinkKind } from '@river-ferry/domain/links';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useApi, useIsOnline } from '../../data/index.ts';
import { useErrorText } from '../../i18n/index.ts';
import { shareText } from '../../platform/share.ts';
import { Banner, Button, Card, ListGroup, ListRow, Sheet, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

interface Shared {
  kind: LinkKind;
  /** The ticket's or the order's. */
  id: string;
}

function ShareSheet({ onClose, ...params }: Shared & { onClose: () => void }): ReactElement {
  const { kind } = params;
  const t = useTexts();
  const errorText = useErrorText();
  const api = useApi();
  const isOnline = useIsOnline();
  const cache = useQueryClient();
  const queryKey = ['link', params];
  const link = useQuery({ queryKey, queryFn: () => api(getLink, { params }), gcTime: 0 });
  const url = link.data?.url;

  const change = useMutation({
    async mutationFn(wish: 'send' | 'revoke'): Promise<'shared' | 'dismissed' | 'copied' | 'cannotShare' | 'revoked'> {
      // A browser opens its share sheet only just after a tap, so a link that is known isn't asked for again.
      const reply = wish === 'send' && url ? { url } : await api(wish === 'send' ? createLink : revokeLink, { params });
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, reply);
      return reply.url ? shareText(t(`${kind}Message`, { url: reply.url })).catch(() => 'cannotShare') : 'revoked';
    },
  });

  const footer = (
    <>
      {!isOnline && <Banner tone="warn" title={t('offline')} />}
      {change.isError && isOnline && <Banner tone="bad" title={errorText(change.error)} />}
      {change.data === 'copied' && <Banner tone="good" title={t('copied')} />}
      {change.data === 'cannotShare' && <Banner tone="warn" title={t('cannotShare')} />}
      {change.data === 'revoked' && <Banner tone="good" title={t('revoked')} message={t(`${kind}Revoked`)} />}
      <Button
        label={t('send')}
        icon={Share2}
        disabled={!isOnline}
        busy={change.isPending && change.variables === 'send'}
        onPress={() => change.mutate('send')}
      />
      {(url || link.isError) && (
        <Button
          label={t('revoke')}
          icon={Link2Off}
          variant="plain"
          disabled={!isOnline}
          busy={change.isPending && change.variables === 'revoke'}
          onPress={() => change.mutate('revoke')}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={t(kind)} onClose={onClose} footer={footer}>
      <Text>{t(`${kind}About`)}</Text>
      {url && (
        <Card role="group" aria-label={t('link')}>
          <Text variant="small" color="action" selectable>
            {url}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}

/** Offers a link to a ticket or a ride, which opens with no account. */
export function ShareRow(shared: Shared): ReactElement {
  const t = useTexts();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Share2}
          title={t(shared.kind)}
          subtitle={t(`${shared.kind}Hint`)}
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      {isOpen && <ShareSheet {...shared} onClose={() => setOpen(false)} />}
    </>
  );
}
