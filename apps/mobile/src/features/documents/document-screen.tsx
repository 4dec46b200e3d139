import { deleteDocument, editedFields, type SavedDocument, saveDocument } from '@river-ferry/contract/documents';
import { hasSameNumber } from '@river-ferry/domain/documents';
import { isoUtc, MINUTE } from '@river-ferry/domain/time';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { documentsResource, useEnqueue, useNow, useResource } from '../../data/index.ts';
import {
  Button,
  ConfirmDialog,
  DiscardGuard,
  EmptyState,
  IconButton,
  SavedDataState,
  Screen,
  showFailure,
  showToast,
  submitter,
} from '../../ui/index.ts';
import { DocumentFields, useDocumentForm } from './document-form.tsx';
import { useTexts } from './texts.ts';

function DocumentEditor({ saved }: { saved?: SavedDocument }): ReactElement {
  const t = useTexts();
  const enqueue = useEnqueue();
  const { data: documents } = useResource(documentsResource);
  const [id] = useState(() => saved?.id ?? randomUUID());
  const [deletion, setDeletion] = useState<'asking' | 'under_way' | null>(null);
  const form = useDocumentForm({ today: isoUtc(useNow(MINUTE)).slice(0, 10), initial: saved });
  const { isDirty, isSubmitting } = form.formState;

  const save = submitter(form, async (details) => {
    const twin = documents.find((other) => other.id !== id && hasSameNumber(other, details));
    if (twin) {
      const message = t('duplicate', { name: twin.fullName });
      return form.setError('number', { type: 'worded', message }, { shouldFocus: true });
    }
    await enqueue(saveDocument, { id, ...details, edited: saved && editedFields(saved, details) }, { goal: id });
    showToast(t('saved'));
    router.dismissTo('/documents');
  });

  async function remove(): Promise<void> {
    setDeletion('under_way');
    try {
      await enqueue(deleteDocument, { id }, { goal: id });
      showToast(t('deleted'));
      router.dismissTo('/documents');
    } catch (error) {
      setDeletion(null);
      showFailure(error);
    }
  }

  return (
    <Screen
      title={t(saved ? 'editTitle' : 'newTitle')}
      actions={saved && <IconButton label={t('delete')} icon={Trash} onPress={() => setDeletion('asking')} />}
      footer={<Button label={t('save')} busy={isSubmitting} onPress={save} />}
    >
      <DocumentFields form={form} />
      <DiscardGuard when={isDirty && !isSubmitting && deletion !== 'under_way'} />
      <ConfirmDialog
        visible={deletion === 'asking'}
        title={t('deleteTitle')}
        message={t('deleteMessage', { name: saved?.fullName ?? '' })}
        confirmLabel={t('delete')}
        destructive
        onConfirm={remove}
        onCancel={() => setDeletion(null)}
      />
    </Screen>
  );
}

export function NewDocumentScreen(): ReactElement {
  return <DocumentEditor />;
}

export function EditDocumentScreen(): ReactElement {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const documents = useResource(documentsResource);
  // Once found it is kept, so that a deletion, here or on another device, doesn't snatch the form away.
  const [opened, setOpened] = useState<SavedDocument>();
  const found = documents.data.find((document) => document.id === id);
  if (found && opened?.id !== id) setOpened(found);

  if (opened) return <DocumentEditor key={opened.id} saved={opened} />;
  return (
    <Screen title={t('editTitle')}>
      <SavedDataState of={documents}>
        <EmptyState
          icon={IdCard}
          title={t('missing')}
          action={{ label: t('toList'), onPress: () => router.dismissTo('/documents') }}
        />
      </SavedDataState>
    </Screen>
  );
}
