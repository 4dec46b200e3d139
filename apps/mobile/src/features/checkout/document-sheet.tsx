import { type DocumentDetails, MAX_DOCUMENTS, saveDocument } from '@river-ferry/contract/documents';
import type { Voyage } from '@river-ferry/contract/trips';
import { isSameHolder } from '@river-ferry/domain/documents';
import { MINUTE, wallClock } from '@river-ferry/domain/time';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { documentsResource, useEnqueue, useNow, useResource } from '../../data/index.ts';
import { inZoneOf } from '../../i18n/index.ts';
import { Button, Checkbox, ListGroup, RadioRow, Sheet, submitter } from '../../ui/index.ts';
import { DocumentFields, USUAL_DOCUMENT, useDocumentForm } from '../documents/index.ts';
import type { Person, TypedDocument } from './draft.ts';
import { KEEPINGS, type Keeping, planKeeping } from './keep-document.ts';
import type { TravelsAs } from './party.ts';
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
  const hasRoom = saved.length < MAX_DOCUMENTS;
  const [keeping, setKeeping] = useState<Keeping>(hasRoom ? 'beside' : 'once');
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
    const plan = planKeeping(details, saved, edited, keeping);
    if (plan.does === 'nothing') return onDone({ documentId: null, typed: details });
    if (plan.does === 'refuse') {
      const message = t('savedForAnother', { name: plan.saved.fullName });
      return form.setError('number', { type: 'worded', message }, { shouldFocus: true });
    }
    const id = plan.does === 'update' ? plan.saved.id : randomUUID();
    await enqueue(saveDocument, { id, ...details });
    onDone({ documentId: id, typed: null });
  }

  return (
    <Sheet
      visible
      title={t('documentTitle')}
      onClose={onClose}
      footer={<Button label={t('done')} busy={formState.isSubmitting} onPress={submitter(form, finish)} />}
    >
      <DocumentFields form={form} />
      {!edited && hasRoom && (
        <Checkbox
          label={t('keepDocument')}
          value={keeping === 'beside'}
          onChange={(isOn) => setKeeping(isOn ? 'beside' : 'once')}
        />
      )}
      {edited && person.typed && !isSameHolder(edited, person.typed) && (
        <ListGroup role="radiogroup" aria-label={t('keeping')}>
          {KEEPINGS.filter((option) => hasRoom || option !== 'beside').map((option) => (
            <RadioRow
              key={option}
              title={t(`keep_${option}`)}
              subtitle={t(option === 'over' ? 'savedGoes' : 'savedStays', { name: edited.fullName })}
              selected={option === keeping}
              onPress={() => setKeeping(option)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
