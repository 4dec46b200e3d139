import { zodResolver } from '@hookform/resolvers/zod';
import { disputeOrder, type Order } from '@river-ferry/contract/taxi';
import { chargeOf, isOwedBackByCaptain, mayDispute } from '@river-ferry/domain/taxi';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useEnqueue } from '../../data/index.ts';
import { Banner, Button, FormField, Sheet, submitter, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import { useHasOpenDispute } from './use-orders.ts';

const DisputeForm = disputeOrder.payload.pick({ reason: true });
const TONES = { open: 'info', upheld: 'warn', waived: 'good' } as const;

export function DisputeNotice({ order }: { order: Order }): ReactElement | null {
  const t = useTexts();
  const { dispute, settlement } = order;
  if (!dispute) return null;
  const owedBack =
    isOwedBackByCaptain(settlement, dispute.status) && t('captainGivesBack', { charge: chargeOf(order) });
  const verdict = [owedBack, dispute.answer].filter(Boolean).join('\n') || undefined;
  const message = dispute.status === 'open' ? t('disputeOpenMessage') : verdict;
  return <Banner tone={TONES[dispute.status]} title={t(`dispute_${dispute.status}`)} message={message} />;
}

/** The form outlives its sheet, so closing the sheet loses nothing that was typed. */
export function DisputeButton({ order }: { order: Order }): ReactElement | null {
  const t = useTexts();
  const enqueue = useEnqueue();
  const [isOpen, setOpen] = useState(false);
  const form = useForm({ defaultValues: { reason: '' }, resolver: zodResolver(DisputeForm) });
  const hasOpenDispute = useHasOpenDispute();
  if (!mayDispute(order, order.dispute !== null)) return null;
  if (hasOpenDispute) {
    return (
      <Text variant="small" color="quiet" align="center">
        {t('disputeLater')}
      </Text>
    );
  }

  const send = submitter(form, ({ reason }) =>
    enqueue(disputeOrder, { orderId: order.id, reason }, { subject: order.id }).then(() => setOpen(false)),
  );
  return (
    <>
      <Button label={t('dispute')} variant="plain" compact onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('dispute')}
        onClose={() => setOpen(false)}
        footer={<Button label={t('sendDispute')} busy={form.formState.isSubmitting} onPress={send} />}
      >
        <Text color="quiet">{t('disputeMessage')}</Text>
        <FormField
          control={form.control}
          name="reason"
          label={t('disputeReason')}
          multiline
          numberOfLines={4}
          textAlignVertical="top"
        />
      </Sheet>
    </>
  );
}
