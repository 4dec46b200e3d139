import type { Order } from '@river-ferry/contract/taxi';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useResource } from '../../data/index.ts';
import { messagesResource } from '../../sync/resources/messages.ts';
import { Button, type ButtonProps, makeStyles, radius, Text } from '../../ui/index.ts';
import { useUnreadCount } from './chat-state.ts';
import { useTexts } from './texts.ts';

/** Opens the order's chat, and counts the messages not read yet. */
export function ChatButton({ order, style }: { order: Order; style?: ButtonProps['style'] }): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  // Kept up to date from here, so that what came before a dead zone can be read inside it.
  useResource(messagesResource, order.id);
  const count = useUnreadCount(order);
  return (
    <View style={style}>
      <Button
        label={t('chat')}
        aria-label={count > 0 ? t('chatUnread', { count }) : undefined}
        icon={MessageCircle}
        variant="secondary"
        onPress={() => router.push(`/order/${order.id}/chat`)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" color="onAccent" align="center" tabular>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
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
