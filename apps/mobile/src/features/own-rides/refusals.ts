import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    seats_over_capacity: 'That is more seats than your boat has: {{capacity}}.',
    departure_out_of_range: 'The departure time has passed, or is more than 180 days ahead.',
    too_many_rides: 'You have too many upcoming rides. Publish this one later.',
    ride_has_bookings: 'A seat has been booked, so only more seats can be added.',
    seats_changed:
      'The ride isn’t cancelled: more seats were sold meanwhile, {{paidSeats}} in all. Open it and decide again.',
    too_early_to_start: 'A ride can start an hour before its time at the earliest.',
    passengers_still_due: 'It is too early: not everybody is checked in. Still ashore: {{count}}.',
    ride_out_of_order_reported:
      'The ride was cancelled and refunded before this reached us. Staff have been told, and can record that it took place.',
    ride_out_of_order: 'The ride has already started, ended or been cancelled.',
  },
  ru: {
    seats_over_capacity: 'Мест больше, чем вмещает катер: {{capacity}}.',
    departure_out_of_range: 'Время отправления уже прошло, или до него больше 180 дней.',
    too_many_rides: 'У вас слишком много предстоящих поездок. Опубликуйте эту позже.',
    ride_has_bookings: 'Места уже бронировали, поэтому можно только добавить новые.',
    seats_changed:
      'Поездка не отменена: за это время купили ещё места, всего {{paidSeats}}. Откройте её и решите заново.',
    too_early_to_start: 'Начать поездку можно не раньше чем за час до отправления.',
    passengers_still_due: 'Ещё рано: не все прошли посадку. Осталось на берегу: {{count}}.',
    ride_out_of_order_reported:
      'Поездку отменили и вернули деньги раньше, чем это дошло до нас. Сотрудники уже знают и могут записать, что она состоялась.',
    ride_out_of_order: 'Поездка уже началась, завершилась или отменена.',
  },
});
