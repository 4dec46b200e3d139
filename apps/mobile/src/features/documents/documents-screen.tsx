import { saveDocument } from '@river-ferry/contract/documents';
import { ById } from '@river-ferry/contract/fields';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { documentsResource, isUnsent, useOutbox, useResource } from '../../data/index.ts';
import { Badge, Button, EmptyState, ListGroup, ListRow, SavedDataState, Screen } from '../../ui/index.ts';
import { DOCUMENT_ICONS, useDocumentSummary } from './summary.ts';
import { useTexts } from './texts.ts';

export function DocumentsScreen(): ReactElement {
  const t = useTexts();
  const summary = useDocumentSummary();
  const documents = useResource(documentsResource);
  const unsentIds = useOutbox()
    .items.filter((item) => item.action === saveDocument.name && isUnsent(item))
    .map((item) => ById.safeParse(item.payload).data?.id);

  return (
    <Screen
      title={t('title')}
      onRefresh={documents.refresh}
      footer={<Button label={t('add')} icon={Plus} onPress={() => router.push('/documents/new')} />}
    >
      {documents.data.length === 0 ? (
        <SavedDataState of={documents}>
          <EmptyState icon={IdCard} title={t('emptyTitle')} message={t('emptyMessage')} />
        </SavedDataState>
      ) : (
        <ListGroup>
          {documents.data.map((document) => (
            <ListRow
              key={document.id}
              icon={DOCUMENT_ICONS[document.type]}
              title={document.fullName}
              subtitle={summary(document)}
              below={unsentIds.includes(document.id) && <Badge label={t('unsent')} tone="warn" icon={Clock} />}
              onPress={() => router.push(`/documents/${document.id}`)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
