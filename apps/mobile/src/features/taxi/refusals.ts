import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    order_active: 'You already have an active order. You will find it on Home.',
    unpaid_order: 'Pay or dispute the {{due, money}} of your last ride first.',
    too_many_orders: 'You have made too many orders in the last hour. Try again later.',
    offer_gone: 'That offer no longer stands.',
    captain_taken: 'That captain has just taken another ride.',
    status_out_of_order: 'The ride has moved on, so that can’t be done now.',
    order_cancelled: 'This order was cancelled.',
    order_cancelled_reported:
      'The ride was cancelled while you had no signal. We have passed what you marked to the service, which will decide whether it counts and tell you.',
    fee_changed: 'The boat has arrived, so cancelling now costs {{fee, money}}. The order still stands.',
    nothing_due: 'There is nothing to pay for this ride now.',
    not_disputable: 'This ride has no charge that can be disputed.',
    dispute_open: 'Wait for the answer to your open dispute first.',
    dispute_settled: 'This dispute is already settled.',
    already_rated: 'You have already rated this ride.',
  },
  ru: {
    order_active: 'У вас уже есть активный заказ. Он на главном экране.',
    unpaid_order: 'Сначала оплатите или оспорьте {{due, money}} за прошлую поездку.',
    too_many_orders: 'За последний час было слишком много заказов. Попробуйте позже.',
    offer_gone: 'Это предложение больше не действует.',
    captain_taken: 'Этот капитан только что взял другой заказ.',
    status_out_of_order: 'Статус поездки изменился, и сейчас это сделать нельзя.',
    order_cancelled: 'Этот заказ отменён.',
    order_cancelled_reported:
      'Поездку отменили, пока у вас не было связи. Мы передали ваши отметки сервису: он решит, засчитать ли её, и сообщит вам.',
    fee_changed: 'Катер уже подошёл, и отмена теперь стоит {{fee, money}}. Заказ в силе.',
    nothing_due: 'Сейчас за эту поездку платить не нужно.',
    not_disputable: 'В этой поездке нет платы, которую можно оспорить.',
    dispute_open: 'Сначала дождитесь ответа на открытое обращение.',
    dispute_settled: 'По этому обращению уже принято решение.',
    already_rated: 'Вы уже оценили эту поездку.',
  },
});
