import { type Device, listDevices, signOutDevice, signOutOtherDevices } from '@river-ferry/contract/devices';
import { DAY } from '@river-ferry/domain/time';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApi, useIsOnline, useNow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import {
  Badge,
  Banner,
  Card,
  Column,
  ConfirmedButton,
  ErrorState,
  LoadingState,
  Row,
  Screen,
  showToast,
  Text,
} from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const APPS = ['passenger', 'captain', 'office'] as const;

function DeviceCard({ device, onSignOut }: { device: Device; onSignOut(): Promise<unknown> }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const idle = useNow(DAY) - Date.parse(device.usedAt);
  const name = device.model ?? t('unnamedDevice');
  const app = APPS.find((each) => each === device.app);
  return (
    <Card role="group" aria-label={name}>
      <Row wrap justify="space-between">
        <Text variant="strong">{name}</Text>
        {device.isCurrent && <Badge tone="good" label={t('thisDevice')} />}
      </Row>
      <Column gap="none">
        {app && (
          <Text variant="small" color="quiet">
            {t(`app_${app}`)}
          </Text>
        )}
        <Text variant="small" color="quiet">
          {t('signedInOn', { date: format.date(device.signedInAt, 'full') })}
        </Text>
        {!device.isCurrent && (
          <Text variant="small" color="quiet">
            {idle < 2 * DAY ? t('usedLately') : t('usedOn', { date: format.date(device.usedAt, 'full') })}
          </Text>
        )}
      </Column>
      {!device.isCurrent && (
        <ConfirmedButton
          button={{ label: t('signOutDevice'), variant: 'secondary' }}
          title={t('signOutDeviceTitle', { name })}
          message={t('signOutDeviceMessage')}
          destructive
          onConfirm={onSignOut}
        />
      )}
    </Card>
  );
}

export function DevicesScreen(): ReactElement {
  const t = useTexts();
  const api = useApi();
  const isOnline = useIsOnline();
  const list = useQuery({ queryKey: ['devices'], queryFn: () => api(listDevices), enabled: isOnline, gcTime: 0 });
  const devices = [...(list.data?.items ?? [])].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));

  async function end(request: Promise<unknown>): Promise<void> {
    await request.finally(() => list.refetch());
    showToast(t('deviceSignedOut'));
  }

  return (
    <Screen title={t('devices')}>
      {!isOnline && <Banner title={t('devicesOffline')} />}
      {isOnline && list.isPending && <LoadingState cards={2} />}
      {isOnline && list.error && !list.data && <ErrorState error={list.error} onRetry={list.refetch} />}
      {devices.map((device) => (
        <DeviceCard key={device.id} device={device} onSignOut={() => end(api(signOutDevice, { params: device }))} />
      ))}
      {devices.length > 2 && (
        <ConfirmedButton
          button={{ label: t('signOutOthers'), variant: 'danger' }}
          title={t('signOutOthersTitle')}
          message={t('signOutDeviceMessage')}
          destructive
          onConfirm={() => end(api(signOutOtherDevices))}
        />
      )}
    </Screen>
  );
}
