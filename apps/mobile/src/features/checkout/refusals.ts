import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    route_not_sold: 'This voyage sells no tickets between these piers.',
    not_on_sale: 'This trip has left or was cancelled. Choose another one.',
    too_few_places: 'Too few places: you need {{wanted}}, and this trip has {{free}} left.',
    place_taken: 'Someone has just taken: {{placeIds, list}}.',
    unknown_place: 'The vessel has changed, and it has no place {{placeIds, list}}.',
    born_after_departure: 'This date of birth is after the departure.',
    too_old_for_child_fare: 'This passenger is too old for a child fare on the day of departure.',
    too_old_for_lap: 'This child is too old to ride on a lap and needs a place of their own.',
    concession_needs_certificate: 'A concession fare needs its certificate, entered as “Other document”.',
    sex_and_citizenship_required: 'This carrier needs sex and citizenship. Add them to the document.',
    document_in_use: 'This document already has a place on this voyage.',
    too_many_holds: 'You have too many unpaid bookings. Pay for or cancel one of them in Trips.',
    total_changed: 'Nothing was booked: the price is now {{total, money}}. Check it and continue.',
    too_many_unpaid_places:
      'You can hold up to {{max}} unpaid places on one trip, and you have {{held}}. Pay for or cancel them in Trips.',
    holding_paused: 'Too many of your bookings on this trip ended unpaid. You can book it again in {{minutes}} min.',
    child_without_adult:
      'Only berths are left, and a child would be in a cabin without an adult of yours. Choose places yourself, or another voyage.',
    own_ride: 'You can’t book a ride of your own.',
    hold_ended: 'The hold has ended. Choose places again.',
    not_exchangeable: 'A ticket can be changed only to another voyage.',
    exchange_ended: 'The old ticket has been used or returned, so it can’t be changed any more.',
  },
  ru: {
    route_not_sold: 'На этот рейс не продают билеты между этими причалами.',
    not_on_sale: 'Рейс уже отправился или отменён. Выберите другой.',
    too_few_places: 'Не хватает мест: нужно {{wanted}}, а осталось {{free}}.',
    place_taken: 'Только что заняли: {{placeIds, list}}.',
    unknown_place: 'Судно заменили, и на нём нет места {{placeIds, list}}.',
    born_after_departure: 'Дата рождения позже даты отправления.',
    too_old_for_child_fare: 'На день отправления пассажир старше, чем допускает детский тариф.',
    too_old_for_lap: 'Этому ребёнку уже нужно отдельное место.',
    concession_needs_certificate: 'Для льготного тарифа нужно удостоверение: укажите его как «Другой документ».',
    sex_and_citizenship_required: 'Перевозчику нужны пол и гражданство. Добавьте их в документ.',
    document_in_use: 'По этому документу уже есть место на этом рейсе.',
    too_many_holds: 'Слишком много неоплаченных броней. Оплатите или отмените одну из них в «Поездках».',
    total_changed: 'Места не забронированы: теперь цена — {{total, money}}. Проверьте её и продолжите.',
    too_many_unpaid_places:
      'Без оплаты можно держать до {{max}} мест на рейсе, а у вас уже {{held}}. Оплатите или отмените их в «Поездках».',
    holding_paused: 'Слишком много ваших броней на этот рейс остались без оплаты. Попробуйте через {{minutes}} мин.',
    child_without_adult:
      'Остались только каюты, и ребёнок оказался бы без своих взрослых. Выберите места сами или другой рейс.',
    own_ride: 'Нельзя забронировать собственную поездку.',
    hold_ended: 'Время брони вышло. Выберите места заново.',
    not_exchangeable: 'Билет можно обменять только на другой рейс.',
    exchange_ended: 'Прежний билет уже использован или возвращён, обменять его нельзя.',
  },
});
