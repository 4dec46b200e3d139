import type { Payment } from '@river-ferry/contract/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { closePage, openLink, openPage } from '../../platform/links.ts';
import { Card, IconTile, QrCode, Row, showToast, space, Text, useTheme } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** A transfer's link goes to the bank's app; a card form opens over ours. */
export function openPayment({ method, payUrl }: Payment): void {
  if (payUrl === null) return;
  (method === 'sbp' ? openLink : openPage)(payUrl).catch(() => showToast(useTexts.now('cannotOpen'), { tone: 'bad' }));
}

export function PendingPayment({ payment: { method, payUrl, amount } }: { payment: Payment }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { colors } = useTheme();
  // However the wait ends, a form left open would hide the outcome.
  useEffect(() => closePage, []);
  return (
    <Card style={{ alignItems: 'center', gap: space.sm }}>
      {method === 'card' && <IconTile icon={CreditCard} size={64} />}
      <Text variant="display" tabular>
        {format.money(amount)}
      </Text>
      <Row role="status">
        {isOnline && <ActivityIndicator aria-hidden color={colors.action} />}
        <Text variant="label" color={isOnline ? 'action' : 'warn'} align="center">
          {t(isOnline ? (payUrl ? 'waiting' : 'preparing') : 'offlineWaiting')}
        </Text>
      </Row>
      {method === 'sbp' && payUrl && <QrCode value={payUrl} label={t('qr')} size={224} />}
      {payUrl && (
        <Text variant="small" color="quiet" align="center">
          {t(`${method}Steps`)}
        </Text>
      )}
    </Card>
  );
}
