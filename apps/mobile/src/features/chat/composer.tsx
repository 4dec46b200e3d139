import { type ChatSubject, chatIdOf, sendMessage } from '@river-ferry/contract/taxi';
import { MAX_MESSAGE_LENGTH } from '@river-ferry/domain/taxi';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useEnqueue } from '../../data/index.ts';
import { Chip, IconButton, showFailure, space, TextField } from '../../ui/index.ts';
import { useChatMemo } from './chat-state.ts';
import { useTexts } from './texts.ts';

const COUNTED_FROM = MAX_MESSAGE_LENGTH - 100;
const CHARACTERS_PER_ROW = 28;
const MAX_ROWS = 4;

interface ComposerProps {
  subject: ChatSubject;
  quickReplies: readonly string[];
  onSent: () => void;
}

export function Composer({ subject, quickReplies, onSent }: ComposerProps): ReactElement {
  const t = useTexts();
  const enqueue = useEnqueue();
  const [memo, remember] = useChatMemo(chatIdOf(subject));
  const [draft, setDraft] = useState(memo.draft);
  const { length } = draft.trim();
  const isValid = sendMessage.payload.safeParse({ ...subject, text: draft }).success;
  const over = length - MAX_MESSAGE_LENGTH;
  const problem = over > 0 ? t('tooLong', { limit: MAX_MESSAGE_LENGTH, over }) : t('unprintable');

  function type(text: string): void {
    setDraft(text);
    remember({ draft: text });
  }

  function send(text: string): void {
    enqueue(sendMessage, { ...subject, text }, { subject: chatIdOf(subject), goal: null }).then(onSent, (error) => {
      type(text);
      showFailure(error);
    });
  }

  function sendDraft(): void {
    if (!isValid) return;
    type('');
    send(draft);
  }

  return (
    <>
      {quickReplies.length > 0 && draft === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.replies}
        >
          {quickReplies.map((reply) => (
            <Chip key={reply} label={reply} onPress={() => send(reply)} />
          ))}
        </ScrollView>
      )}
      <TextField
        label={t('message')}
        hideLabel
        placeholder={t('message')}
        value={draft}
        onChangeText={type}
        multiline
        style={styles.input}
        numberOfLines={Math.min(MAX_ROWS, Math.max(draft.split('\n').length, Math.ceil(length / CHARACTERS_PER_ROW)))}
        error={length > 0 && !isValid ? problem : undefined}
        hint={length >= COUNTED_FROM ? t('left', { count: -over }) : undefined}
        trailing={
          <IconButton
            label={t('send')}
            icon={SendHorizontal}
            variant={isValid ? 'primary' : 'plain'}
            disabled={!isValid}
            onPress={sendDraft}
            style={styles.send}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  replies: { gap: space.sm, paddingHorizontal: space.lg },
  input: { paddingVertical: 15 },
  send: { marginRight: -space.sm },
});
