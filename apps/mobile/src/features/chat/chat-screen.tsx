import { chatIdOf, type Order } from '@river-ferry/contract/taxi';
import type { FlashListRef } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, EmptyState, goBack, List, SavedDataState, Screen, space } from '../../ui/index.ts';
import { Bubble } from './bubble.tsx';
import { type Chat, useMessages, useOrderChat } from './chat.ts';
import { useChatMemo } from './chat-state.ts';
import { Composer } from './composer.tsx';
import { useTexts } from './texts.ts';
import { type Line, useLines } from './use-lines.ts';

const FOLLOWS_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface ChatScreenProps {
  chat: Chat;
  /** Sent with one tap. */
  quickReplies?: readonly string[];
}

/** The same for the passenger and the captain. */
export function ChatScreen({ chat, quickReplies = [] }: ChatScreenProps): ReactElement {
  const t = useTexts();
  const list = useRef<FlashListRef<Line>>(null);
  const messages = useMessages(chat);
  const lines = useLines(chat, messages.data);
  const { isOpen } = chat;
  const otherName = chat.name || t('chat');

  const [{ readCount }, remember] = useChatMemo(chatIdOf(chat.subject));
  const incoming = lines.filter(({ state }) => state === 'incoming').length;
  const markRead = useEffectEvent((count: number) => count > readCount && remember({ readCount: count }));
  useEffect(() => void markRead(incoming), [incoming]);

  return (
    <Screen
      title={otherName}
      subtitle={chat.role}
      back={() => goBack(chat.ridePath)}
      scroll={false}
      footer={
        isOpen ? (
          <Composer subject={chat.subject} quickReplies={quickReplies} onSent={() => list.current?.scrollToEnd()} />
        ) : (
          <Banner tone="neutral" icon={Lock} title={t('closed')} message={t('closedMessage')} />
        )
      }
    >
      {lines.length > 0 ? (
        <List
          ref={list}
          role="log"
          aria-label={t('messages')}
          tabIndex={0}
          data={lines}
          keyExtractor={(line) => line.key}
          renderItem={({ item }) => <Bubble line={item} otherName={otherName} />}
          maintainVisibleContentPosition={FOLLOWS_NEWEST}
          contentContainerStyle={styles.lines}
        />
      ) : (
        <View style={styles.empty}>
          <SavedDataState of={messages}>
            <EmptyState icon={MessageCircle} title={t('emptyTitle')} message={isOpen ? t('emptyMessage') : undefined} />
          </SavedDataState>
        </View>
      )}
    </Screen>
  );
}

export function OrderChat({
  order,
  quickReplies,
}: { order: Order } & Pick<ChatScreenProps, 'quickReplies'>): ReactElement {
  return <ChatScreen chat={useOrderChat(order)} quickReplies={quickReplies} />;
}

const styles = StyleSheet.create({
  lines: { paddingVertical: space.sm },
  empty: { flex: 1, overflow: 'hidden', padding: space.lg },
});
