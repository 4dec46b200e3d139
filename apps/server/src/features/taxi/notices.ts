import type { Language } from '@river-ferry/contract/fields';
import { formats } from '@river-ferry/domain/format';
import type { Kopecks } from '@river-ferry/domain/money';
import type { Tx } from '../../infra/scope.ts';
import { notify } from '../notifications/index.ts';
import type { OrderRow } from './tables.ts';

/** A title and a body. `{amount}` stands for a sum of money. */
type Wording = Record<Language, [title: string, body: string]>;

const MESSAGE: Wording = {
  en: ['New message', 'Open the chat to read it.'],
  ru: ['Новое сообщение', 'Откройте чат, чтобы прочитать.'],
};

const TO_PASSENGER = {
  offer: {
    en: ['New offer: {amount}', 'A captain is ready to take you.'],
    ru: ['Новое предложение: {amount}', 'Капитан готов вас отвезти.'],
  },
  expired: {
    en: ['Your order has expired', 'No offer was accepted in 10 minutes. Try again.'],
    ru: ['Время заказа истекло', 'За 10 минут катер не был выбран. Попробуйте ещё раз.'],
  },
  arriving: {
    en: ['Your boat has arrived', 'The captain is waiting at the pickup point.'],
    ru: ['Катер на месте', 'Капитан ждёт вас в точке посадки.'],
  },
  on_board: {
    en: ['Your ride has started', 'The fare is {amount}.'],
    ru: ['Поездка началась', 'Стоимость — {amount}.'],
  },
  finished: {
    en: ['Your ride is finished', 'The fare is {amount}. How was it?'],
    ru: ['Поездка завершена', 'Стоимость — {amount}. Как всё прошло?'],
  },
  cancelled: {
    en: ['Your ride is cancelled', "The captain can't take you. There is no charge."],
    ru: ['Поездка отменена', 'Капитан не сможет вас отвезти. Платить не нужно.'],
  },
  no_show: {
    en: ['The captain has stopped waiting', 'The ride is cancelled. The fee is {amount}.'],
    ru: ['Капитан вас не дождался', 'Поездка отменена. Плата за отмену — {amount}.'],
  },
  upheld: {
    en: ['Your dispute is settled', 'The charge of {amount} stands.'],
    ru: ['Обращение рассмотрено', 'Начисление {amount} остаётся в силе.'],
  },
  waived: {
    en: ['Your dispute is settled', 'The charge of {amount} is waived.'],
    ru: ['Обращение рассмотрено', 'Начисление {amount} отменено.'],
  },
  message: MESSAGE,
} satisfies Record<string, Wording>;

const TO_CAPTAIN = {
  order: {
    en: ['New order nearby', 'Name your price before it expires.'],
    ru: ['Новый заказ рядом', 'Предложите цену, пока он открыт.'],
  },
  accepted: {
    en: ['Offer accepted: {amount}', 'Head for the pickup point.'],
    ru: ['Предложение принято: {amount}', 'Направляйтесь к точке посадки.'],
  },
  cancelled: {
    en: ['The ride is cancelled', 'There is no need to go to the pickup point.'],
    ru: ['Поездка отменена', 'Идти к точке посадки не нужно.'],
  },
  paid: {
    en: ['Paid in the app: {amount}', 'Take no money for this ride.'],
    ru: ['Оплачено в приложении: {amount}', 'Брать деньги за эту поездку не нужно.'],
  },
  message: MESSAGE,
} satisfies Record<string, Wording>;

function worded({ en, ru }: Wording, amount: Kopecks): Record<'title' | 'body', Record<Language, string>> {
  const part = (index: 0 | 1): Record<Language, string> => ({
    en: en[index].replace('{amount}', formats.en.money(amount)),
    ru: ru[index].replace('{amount}', formats.ru.money(amount)),
  });
  return { title: part(0), body: part(1) };
}

const pathTo = (orderId: string, notice: string): string => `/order/${orderId}${notice === 'message' ? '/chat' : ''}`;

export function notifyPassenger(
  tx: Tx,
  { id, passengerId }: OrderRow,
  notice: keyof typeof TO_PASSENGER,
  amount: Kopecks = 0,
): Promise<void> {
  return notify(tx, passengerId, {
    ...worded(TO_PASSENGER[notice], amount),
    type: notice === 'offer' ? 'offer' : 'status',
    refId: id,
    opens: { app: 'passenger', path: pathTo(id, notice) },
  });
}

export async function notifyCaptain(
  tx: Tx,
  { id, captainId }: Pick<OrderRow, 'id' | 'captainId'>,
  notice: keyof typeof TO_CAPTAIN,
  amount: Kopecks = 0,
): Promise<void> {
  if (!captainId) return;
  await notify(tx, captainId, {
    ...worded(TO_CAPTAIN[notice], amount),
    type: notice === 'order' ? 'offer' : 'status',
    refId: id,
    opens: { app: 'captain', path: notice === 'order' ? '/orders' : pathTo(id, notice) },
  });
}
