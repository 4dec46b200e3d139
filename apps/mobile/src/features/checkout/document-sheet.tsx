import { type DocumentDetails, MAX_DOCUMENTS, saveDocument } from '@river-ferry/contract/documents';
import type { Voyage } from '@river-ferry/contract/trips';
import type { DocumentType } from '@river-ferry/domain/documents';
import { wallClock } from '@river-ferry/domain/time';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { documentsResource, useEnqueue, useResource } from '../../data/index.ts';
import { Button, Checkbox, Sheet } from '../../ui/index.ts';
import { DocumentFields, useDocumentForm } from '../documents/index.ts';
import type { Person } from './draft.ts';
import { identityOf, type TravelsAs } from './party.ts';
import { useTexts } from './texts.ts';

const USUAL_DOCUMENT: Record<TravelsAs, DocumentType> = {
  adult: 'passport',
  child: 'birth_cert',
  lap: 'birth_cert',
  concession: 'other',
};

interface DocumentSheetProps {
  voyage: Voyage;
  travelsAs: TravelsAs;
  person: Person;
  /** Called when the sheet is finished or closed; closing keeps whatever was typed. */
  onDone: (person: Person) => void;
}

export function DocumentSheet({ voyage, travelsAs, person, onDone }: DocumentSheetProps): ReactElement {
  const t = useTexts();
  const enqueue = useEnqueue();
  const { data: saved } = useResource(documentsResource);
  const edited = saved.find(({ id }) => id === person.documentId);
  const [isToBeSaved, setToBeSaved] = useState(true);
  const hasRoom = saved.length < MAX_DOCUMENTS;
  const form = useDocumentForm({
    today: wallClock(voyage.from.departAt).date,
    initial: person.typed ?? edited ?? { type: USUAL_DOCUMENT[travelsAs] },
    needsSexAndCitizenship: voyage.carrier.needsSexAndCitizenship,
  });
  const { isDirty, isSubmitting } = form.formState;

  async function finish(details: DocumentDetails): Promise<void> {
    if (!edited && !(isToBeSaved && hasRoom)) return onDone({ documentId: null, typed: details });
    // Typing a saved document again corrects it instead of saving it twice.
    const id = (saved.find((each) => identityOf(each) === identityOf(details)) ?? edited)?.id ?? randomUUID();
    await enqueue(saveDocument, { id, ...details });
    onDone({ documentId: id, typed: null });
  }

  return (
    <Sheet
      visible
      title={t('documentTitle')}
      onClose={() => onDone(isDirty ? { documentId: edited?.id ?? null, typed: form.getValues() } : person)}
      footer={<Button label={t('done')} busy={isSubmitting} onPress={form.handleSubmit(finish)} />}
    >
      <DocumentFields form={form} />
      {!edited && hasRoom && <Checkbox label={t('keepDocument')} value={isToBeSaved} onChange={setToBeSaved} />}
    </Sheet>
  );
}
