import { chatIdOf, type Order } from '@river-ferry/contract/taxi';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../data/index.ts';
import { Button, type ButtonProps, makeStyles, radius, Text } from '../../ui/index.ts';
import { type Chat, useMessages, useOrderChat } from './chat.ts';
import { useChatMemo } from './chat-state.ts';
import { useTexts } from './texts.ts';

/** Opens a chat, and counts the messages not read yet. */
export function ChatButton({
  chat,
  style,
  ...button
}: { chat: Chat } & Partial<Pick<ButtonProps, 'style' | 'label' | 'compact'>>): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  // Kept up to date from here, so that what came before a dead zone can be read inside it.
  const messages = useMessages(chat).data;
  const userId = useSession().user?.id;
  const [{ readCount }] = useChatMemo(chatIdOf(chat.subject));
  const count = (chat.incoming ?? messages.filter(({ senderId }) => senderId !== userId).length) - readCount;
  return (
    <View style={style}>
      <Button
        label={t('chat')}
        aria-label={count > 0 ? t('chatUnread', { count }) : undefined}
        icon={MessageCircle}
        variant="secondary"
        onPress={() => router.push(chat.path)}
        {...button}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" color="onAccent" align="center" tabular maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

export function OrderChatButton({ order, style }: { order: Order; style?: ButtonProps['style'] }): ReactElement {
  return <ChatButton chat={useOrderChat(order)} style={style} />;
}

const useStyles = makeStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 22,
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
