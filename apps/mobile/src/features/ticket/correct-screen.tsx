import { type DocumentDetails, saveDocument } from '@river-ferry/contract/documents';
import { isRefusal } from '@river-ferry/contract/refusal';
import { versionOf } from '@river-ferry/contract/shown';
import { correctTicketHolder } from '@river-ferry/contract/travellers';
import { isSameHolder } from '@river-ferry/domain/documents';
import { type ReactElement, useEffect, useState } from 'react';
import { documentsResource, useEnqueue, useIsOnline, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import {
  Banner,
  Button,
  Checkbox,
  ConfirmDialog,
  DiscardGuard,
  FailureBanner,
  goBack,
  Hindrance,
  Screen,
  showFailure,
  showToast,
  submitter,
} from '../../ui/index.ts';
import { DocumentFields, USUAL_DOCUMENT, useDocumentForm } from '../documents/index.ts';
import { useTravellerTexts } from './traveller-texts.ts';
import { useAmendment } from './use-amendment.ts';
import { type HolderProps, WithHolder } from './with-holder.tsx';

function Correct({ booking, ticket, holder, today, reread }: HolderProps): ReactElement {
  const t = useTravellerTexts();
  const format = useFormat();
  const enqueue = useEnqueue();
  const isOnline = useIsOnline();
  const { document, needsSexAndCitizenship } = holder;
  const [first] = useState(document);
  const saved = useResource(documentsResource).data.find((each) => first && isSameHolder(each, first));
  const [correctsSaved, setCorrectsSaved] = useState(false);
  const [confirming, setConfirming] = useState<DocumentDetails | null>(null);
  const blank = { type: USUAL_DOCUMENT[ticket.fareType], fullName: holder.fullName ?? '' };
  const form = useDocumentForm({ today, initial: document ?? blank, needsSexAndCitizenship });
  const { isDirty } = form.formState;
  const correct = useAmendment(correctTicketHolder, { what: t('correctTitle'), done: t('corrected') });
  const isStale = isRefusal(correct.error, 'record_changed');

  // Also when the reply was lost, and the booking brings the news.
  const isDone = correct.isSuccess || ticket.wasCorrected;
  useEffect(() => {
    if (!isDone) return;
    showToast(useTravellerTexts.now('corrected'));
    goBack(`/booking/${booking.id}`);
  }, [isDone, booking.id]);

  async function send(details: DocumentDetails): Promise<void> {
    const shown = { version: versionOf(correctTicketHolder, holder) };
    const request = { params: { id: ticket.id }, body: { document: details }, shown };
    const isCorrected = await correct.mutateAsync(request).then(Boolean, reread);
    setConfirming(null);
    if (!isCorrected || !saved || !correctsSaved) return;
    const { sex = saved.sex, citizenship = saved.citizenship } = needsSexAndCitizenship ? details : {};
    await enqueue(saveDocument, { ...details, id: saved.id, sex, citizenship }).catch(showFailure);
  }

  const footer = (
    <>
      {isStale ? (
        <Banner tone="bad" title={t('changedMeanwhile', { name: holder.fullName ?? '' })} />
      ) : (
        <FailureBanner error={correct.error} />
      )}
      {!isOnline && <Hindrance>{t('offline')}</Hindrance>}
      <Button label={t('save')} disabled={!isOnline || !isDirty} onPress={submitter(form, setConfirming)} />
    </>
  );
  return (
    <Screen title={t('correctTitle')} footer={footer}>
      <Banner title={t('once')} message={t('onceMessage')} />
      <DocumentFields form={form} types={ticket.fareType === 'concession' ? ['other'] : undefined} />
      {saved && <Checkbox label={t('correctSaved')} value={correctsSaved} onChange={setCorrectsSaved} />}
      <DiscardGuard when={isDirty && !isDone} />
      {confirming && (
        <ConfirmDialog
          visible
          title={t('confirmTitle')}
          message={[confirming.fullName, confirming.number, format.date(confirming.birthDate, 'full')].join('\n')}
          confirmLabel={t('confirm')}
          cancelLabel={t('checkAgain')}
          busy={correct.isPending}
          onConfirm={() => send(confirming)}
          onCancel={() => setConfirming(null)}
        />
      )}
    </Screen>
  );
}

export function CorrectScreen(): ReactElement {
  return <WithHolder title={useTravellerTexts()('correctTitle')} screen={Correct} />;
}
