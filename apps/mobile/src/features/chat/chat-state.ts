import type { Order } from '@river-ferry/contract/taxi';
import { isChatOpen } from '@river-ferry/domain/taxi';
import { type Instant, MINUTE } from '@river-ferry/domain/time';
import { z } from 'zod';
import { defineSetting, useNow, useSetting } from '../../data/index.ts';

const CHATS_REMEMBERED = 50;

/** `orderId` holds the id of whatever the chat is about. */
const Memo = z.object({ orderId: z.string(), readCount: z.int(), draft: z.string() });
type Memo = z.infer<typeof Memo>;

const memosSetting = defineSetting({ name: 'chats', schema: z.array(Memo), initial: [] });

/** What this phone remembers of a chat: how many of the other person's messages were read, and what is half typed. */
export function useChatMemo(orderId: string): [Memo, (change: Partial<Memo>) => void] {
  const [memos, save] = useSetting(memosSetting);
  const memo = memos.find((saved) => saved.orderId === orderId) ?? { orderId, readCount: 0, draft: '' };
  const others = memos.filter((saved) => saved !== memo).slice(0, CHATS_REMEMBERED - 1);
  return [memo, (change) => void save([{ ...memo, ...change }, ...others])];
}

export function useIsChatOpen({ acceptedAt, endedAt, endReceivedAt }: Order): boolean {
  const instant = (time: string | null): Instant | null => (time === null ? null : Date.parse(time));
  return isChatOpen(
    { acceptedAt: instant(acceptedAt), endReceivedAt: instant(endReceivedAt ?? endedAt) },
    useNow(MINUTE),
  );
}
