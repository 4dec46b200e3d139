import type { Language } from '@river-ferry/contract/fields';

/** A title and a body. `{amount}` stands for a sum of money. */
export type Wording = Record<Language, [title: string, body: string]>;

export const LEFT_CANCELLED: Wording = {
  en: ['The ride stays cancelled', 'The service looked into it and did not record it as made.'],
  ru: ['Поездка остаётся отменённой', 'Сервис разобрался и не засчитал её.'],
};

export const TO_PASSENGER = {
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
  arriving_away: {
    en: ['The captain says they have arrived', 'The boat shows over 1 km away. Cancelling is free until it is there.'],
    ru: ['Капитан отметил прибытие', 'По карте катер дальше 1 км. Пока он не подойдёт, отмена бесплатна.'],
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
  waived_direct: {
    en: [
      'Your dispute is settled',
      'The fare of {amount} is waived. The captain took it directly, and is told to give it back.',
    ],
    ru: [
      'Обращение рассмотрено',
      'Плата {amount} отменена. Капитан получил её напрямую, и мы попросили его вернуть деньги.',
    ],
  },
  recorded_due: {
    en: ['Your cancelled ride took place', 'The service has recorded it as made. The fare of {amount} is due.'],
    ru: ['Отменённая поездка состоялась', 'Сервис записал её как состоявшуюся. К оплате {amount}.'],
  },
  recorded_direct: {
    en: [
      'Your cancelled ride took place',
      'The service has recorded that you paid the captain {amount}. Nothing is due.',
    ],
    ru: [
      'Отменённая поездка состоялась',
      'Сервис записал, что вы заплатили капитану {amount}. Платить больше не нужно.',
    ],
  },
} satisfies Record<string, Wording>;

export const TO_CAPTAIN = {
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
  bid_lost: {
    en: ['Another boat was chosen', 'Your offer of {amount} was not accepted.'],
    ru: ['Выбран другой катер', 'Ваше предложение {amount} не принято.'],
  },
  bid_declined: {
    en: ['Your offer was declined', 'The passenger turned down {amount}. You can name another price.'],
    ru: ['Предложение отклонено', 'Пассажир отказался от цены {amount}. Можно предложить другую.'],
  },
  bid_cancelled: {
    en: ['The order was cancelled', 'Your offer of {amount} has ended with it.'],
    ru: ['Заказ отменён', 'Ваше предложение {amount} больше не действует.'],
  },
  bid_expired: {
    en: ['The order has expired', 'The passenger chose no boat. Your offer of {amount} has ended.'],
    ru: ['Время заказа истекло', 'Пассажир не выбрал катер. Ваше предложение {amount} больше не действует.'],
  },
  finished_itself: {
    en: ['Your ride was finished for you', 'It had been under way for 24 hours.'],
    ru: ['Поездка завершена автоматически', 'С её начала прошло 24 часа.'],
  },
  disputed: {
    en: ['A passenger disputes {amount}', 'The service will decide, and tell you.'],
    ru: ['Пассажир оспаривает {amount}', 'Сервис примет решение и сообщит вам.'],
  },
  upheld: {
    en: ['The dispute is settled', 'The charge of {amount} stands.'],
    ru: ['Спор решён', 'Плата {amount} остаётся в силе.'],
  },
  waived: {
    en: ['The dispute is settled', 'The charge of {amount} is waived, so you earn nothing from it.'],
    ru: ['Спор решён', 'Плата {amount} отменена и не войдёт в ваш доход.'],
  },
  waived_direct: {
    en: ['Give back {amount}', 'The service waived a fare that you took directly. Return it to the passenger.'],
    ru: ['Верните {amount}', 'Сервис отменил плату, которую вы получили напрямую. Верните её пассажиру.'],
  },
  recorded_due: {
    en: ['Your ride is recorded as made', 'The passenger owes the fare of {amount}.'],
    ru: ['Поездка записана как состоявшаяся', 'Пассажир должен заплатить {amount}.'],
  },
  recorded_direct: {
    en: ['Your ride is recorded as made', 'The fare of {amount} counts as paid to you directly.'],
    ru: ['Поездка записана как состоявшаяся', 'Плата {amount} учтена как полученная напрямую.'],
  },
  paid: {
    en: ['Paid in the app: {amount}', 'Take no money for this ride.'],
    ru: ['Оплачено в приложении: {amount}', 'Брать деньги за эту поездку не нужно.'],
  },
} satisfies Record<string, Wording>;

export const OFF_DUTY: Wording = {
  en: ['You are offline', 'One of your devices was signed out, which withdrew your offers. Go online to carry on.'],
  ru: ['Вы не на линии', 'На одном из устройств вышли из аккаунта, и предложения отозваны. Выйдите на линию снова.'],
};
