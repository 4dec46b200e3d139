import type { DocumentDetails, SavedDocument } from '@river-ferry/contract/documents';
import type { Voyage } from '@river-ferry/contract/trips';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Chip, Column, Entry, FieldError, IconButton, ListGroup, ListRow, Row, Sheet, Text } from '../../ui/index.ts';
import { DOCUMENT_ICONS, useDocumentSummary } from '../documents/index.ts';
import { DocumentSheet } from './document-sheet.tsx';
import { NOBODY, type Person } from './draft.ts';
import { problemWith, type TravelsAs } from './party.ts';
import { useTexts } from './texts.ts';

const SUGGESTIONS = 3;

interface PersonFieldProps {
  voyage: Voyage;
  travelsAs: TravelsAs;
  person: Person;
  /** What `person` comes to, once it is complete. */
  document: DocumentDetails | null;
  /** Saved documents that nobody in the party uses. */
  unused: readonly SavedDocument[];
  error: string | undefined;
  onChange: (person: Person) => void;
}

/** Who travels: a saved document in one tap, or a new one. */
export function PersonField(props: PersonFieldProps): ReactElement {
  const { voyage, travelsAs, person, document, unused, error, onChange } = props;
  const t = useTexts();
  const summaryOf = useDocumentSummary();
  const [sheet, setSheet] = useState<'form' | 'list' | null>(null);
  const suggested = unused
    .filter((each) => [null, 'sex_and_citizenship_required'].includes(problemWith(each, travelsAs, voyage)))
    .slice(0, SUGGESTIONS);

  function choose(chosen: Person): void {
    setSheet(null);
    onChange(chosen);
  }

  return (
    <Column gap="sm">
      {document ? (
        <Entry
          gap="none"
          aside={
            <Row gap="none">
              <IconButton
                label={t('editDocument', { name: document.fullName })}
                icon={Pencil}
                onPress={() => setSheet('form')}
              />
              <IconButton
                label={t('otherPerson', { name: document.fullName })}
                icon={X}
                onPress={() => onChange(NOBODY)}
              />
            </Row>
          }
        >
          <Text variant="strong">{document.fullName}</Text>
          <Text variant="small" color="quiet">
            {summaryOf(document)}
          </Text>
        </Entry>
      ) : (
        <Row wrap>
          {suggested.map(({ id, fullName }) => (
            <Chip key={id} icon={UserRound} label={fullName} onPress={() => choose({ documentId: id, typed: null })} />
          ))}
          {unused.length > suggested.length && <Chip label={t('allDocuments')} onPress={() => setSheet('list')} />}
          <Chip
            icon={person.typed ? Pencil : Plus}
            label={t(person.typed ? 'finishDocument' : 'newDocument')}
            onPress={() => setSheet('form')}
          />
        </Row>
      )}
      {error && <FieldError>{error}</FieldError>}
      {sheet === 'form' && (
        <DocumentSheet
          voyage={voyage}
          travelsAs={travelsAs}
          person={person}
          onChange={onChange}
          onClose={() => setSheet(null)}
        />
      )}
      <Sheet visible={sheet === 'list'} title={t('allDocuments')} onClose={() => setSheet(null)}>
        <ListGroup>
          {unused.map((each) => (
            <ListRow
              key={each.id}
              icon={DOCUMENT_ICONS[each.type]}
              title={each.fullName}
              subtitle={summaryOf(each)}
              onPress={() => choose({ documentId: each.id, typed: null })}
            />
          ))}
        </ListGroup>
      </Sheet>
    </Column>
  );
}
