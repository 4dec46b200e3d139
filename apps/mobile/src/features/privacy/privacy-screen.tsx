import { deleteMyAccount, exportMyData, getDeletionObstacles } from '@river-ferry/contract/privacy';
import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useApi, useIsOnline, useSession } from '../../data/index.ts';
import { shareFile } from '../../platform/share.ts';
import { Banner, Button, Card, ConfirmedButton, Screen, showFailure, showToast, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

function Export({ isOnline }: { isOnline: boolean }): ReactElement {
  const t = useTexts();
  const api = useApi();
  const download = useMutation({
    async mutationFn() {
      const { fileName = 'data.json', bytes } = await api(exportMyData);
      await shareFile({ name: fileName, mimeType: 'application/json', content: new Uint8Array(bytes) });
    },
    onError: showFailure,
  });
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('exportTitle')}
      </Text>
      <Text color="quiet">{t('exportMessage')}</Text>
      <Button
        label={t('exportAction')}
        icon={Download}
        variant="secondary"
        disabled={!isOnline}
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}

function Deletion({ isOnline }: { isOnline: boolean }): ReactElement {
  const t = useTexts();
  const api = useApi();
  const { signOut } = useSession();

  const check = useQuery({
    queryKey: ['deletion'],
    queryFn: () => api(getDeletionObstacles),
    enabled: isOnline,
    gcTime: 0,
  });
  const { obstacles: found = [], unsettled = [] } = check.data ?? {};
  const obstacles = [...found.filter((obstacle) => obstacle !== 'unsettled_money'), ...unsettled];
  const deletion = useMutation({
    async mutationFn() {
      await api(deleteMyAccount);
      await signOut();
      showToast(t('deleted'));
    },
    onError: () => void check.refetch(),
  });
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('deleteTitle')}
      </Text>
      <Text color="quiet">{t('deleteMessage')}</Text>
      {obstacles.length > 0 && (
        <Banner tone="warn" title={t('mustWait')} message={obstacles.map((obstacle) => t(obstacle)).join('\n')} />
      )}
      <ConfirmedButton
        button={{
          label: t('deleteAction'),
          icon: Trash,
          variant: 'danger',
          disabled: !isOnline || obstacles.length > 0,
          busy: deletion.isPending,
        }}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        cancelLabel={t('keep')}
        destructive
        onConfirm={deletion.mutateAsync}
      />
    </Card>
  );
}

export function PrivacyScreen(): ReactElement {
  const t = useTexts();
  const isOnline = useIsOnline();
  return (
    <Screen title={t('title')}>
      {!isOnline && <Banner tone="info" title={t('needsNetwork')} />}
      <Export isOnline={isOnline} />
      <Deletion isOnline={isOnline} />
    </Screen>
  );
}
