import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    order_closed: 'This order takes no more offers: a boat was chosen, or it was cancelled or has expired.',
    cannot_bid: '$t(cannot_bid_{{obstacle}})',
    cannot_bid_not_verified: 'Your boat is still being checked.',
    cannot_bid_offline: 'You are offline. Go online to make offers.',
    cannot_bid_on_ride: 'Finish your active ride first.',
    cannot_bid_no_position: 'Your position hasn’t reached us for 2 minutes.',
    cannot_bid_own_order: 'This is your own order.',
    cannot_bid_too_far: 'The pickup is now more than 15 km away.',
    cannot_bid_boat_too_small: 'The party is too large for your boat.',
    too_many_offers: 'You can’t change your offer for this order again.',
    no_show_too_soon: 'Wait 10 minutes at the pickup before reporting a no-show.',
  },
  ru: {
    order_closed: 'Заказ больше не принимает предложений: катер выбран, заказ отменён или истёк.',
    cannot_bid: '$t(cannot_bid_{{obstacle}})',
    cannot_bid_not_verified: 'Ваш катер ещё на проверке.',
    cannot_bid_offline: 'Вы не на линии. Выйдите на линию, чтобы предлагать цену.',
    cannot_bid_on_ride: 'Сначала завершите текущую поездку.',
    cannot_bid_no_position: 'Мы уже 2 минуты не получаем ваших координат.',
    cannot_bid_own_order: 'Это ваш собственный заказ.',
    cannot_bid_too_far: 'До места посадки теперь больше 15 км.',
    cannot_bid_boat_too_small: 'Столько пассажиров ваш катер не вместит.',
    too_many_offers: 'Менять предложение по этому заказу больше нельзя.',
    no_show_too_soon: 'Отметить неявку можно через 10 минут ожидания.',
  },
});
