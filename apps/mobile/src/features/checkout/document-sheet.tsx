import { type DocumentDetails, MAX_DOCUMENTS, saveDocument } from '@river-ferry/contract/documents';
import type { Voyage } from '@river-ferry/contract/trips';
import { foldName } from '@river-ferry/domain/look-alikes';
import { MINUTE, wallClock } from '@river-ferry/domain/time';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { documentsResource, useEnqueue, useNow, useResource } from '../../data/index.ts';
import { inZoneOf } from '../../i18n/index.ts';
import { Button, Checkbox, Sheet } from '../../ui/index.ts';
import { DocumentFields, USUAL_DOCUMENT, useDocumentForm } from '../documents/index.ts';
import type { Person, TypedDocument } from './draft.ts';
import { identityOf, type TravelsAs } from './party.ts';
import { useTexts } from './texts.ts';

interface DocumentSheetProps {
  voyage: Voyage;
  travelsAs: TravelsAs;
  person: Person;
  /** Called on every keystroke too, so that closing the sheet or the app loses nothing. */
  onChange: (person: Person) => void;
  onClose: () => void;
}

export function DocumentSheet({ voyage, travelsAs, person, onChange, onClose }: DocumentSheetProps): ReactElement {
  const t = useTexts();
  const enqueue = useEnqueue();
  const { data: saved } = useResource(documentsResource);
  const edited = saved.find(({ id }) => id === person.documentId);
  const [isToBeSaved, setToBeSaved] = useState(true);
  const hasRoom = saved.length < MAX_DOCUMENTS;
  const now = inZoneOf(voyage.from.departAt, useNow(MINUTE));
  const form = useDocumentForm({
    today: wallClock(now).date,
    initial: person.typed ?? edited ?? { type: USUAL_DOCUMENT[travelsAs] },
    needsSexAndCitizenship: voyage.carrier.needsSexAndCitizenship,
  });
  const { subscribe, formState } = form;
  const keep = useEffectEvent((typed: TypedDocument) => onChange({ documentId: edited?.id ?? null, typed }));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keep({ ...values }) }),
    [subscribe],
  );

  function onDone(chosen: Person): void {
    onChange(chosen);
    onClose();
  }

  async function finish(details: DocumentDetails): Promise<void> {
    if (!edited && !(isToBeSaved && hasRoom)) return onDone({ documentId: null, typed: details });
    // Typing a saved document again corrects it instead of saving it twice. Under another name, it is a slip.
    const twin = saved.find((each) => each !== edited && identityOf(each) === identityOf(details));
    if (twin && foldName(twin.fullName) !== foldName(details.fullName)) {
      return form.setError('number', { type: 'worded', message: t('savedForAnother', { name: twin.fullName }) });
    }
    // A certificate typed over a passport is a second document, and the passport stays saved.
    const id = (twin ?? (edited?.type === details.type ? edited : undefined))?.id ?? randomUUID();
    await enqueue(saveDocument, { id, ...details });
    onDone({ documentId: id, typed: null });
  }

  return (
    <Sheet
      visible
      title={t('documentTitle')}
      onClose={onClose}
      footer={<Button label={t('done')} busy={formState.isSubmitting} onPress={form.handleSubmit(finish)} />}
    >
      <DocumentFields form={form} />
      {!edited && hasRoom && <Checkbox label={t('keepDocument')} value={isToBeSaved} onChange={setToBeSaved} />}
    </Sheet>
  );
}
