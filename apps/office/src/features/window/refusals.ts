import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    route_not_sold: 'This voyage sells no tickets between these piers.',
    not_on_sale: 'This voyage has left or was cancelled.',
    too_few_places: 'Too few places: {{wanted}} wanted, {{free}} free.',
    seating_falls_short:
      'Not sold yet: better places are not to be had. Tell the passengers, then sell again or choose places by hand.',
    price_changed: 'The price is now {{total, money}}.',
    documents_required: 'Every traveller’s document is needed.',
    sex_and_citizenship_required: 'Every traveller’s sex and citizenship are needed.',
    born_after_departure: 'A date of birth is after the departure.',
    too_old_for_child_fare: 'By the date of birth, a traveller is too old for a child’s fare.',
    too_old_for_lap: 'By the date of birth, the child is too old to ride on a lap.',
    concession_needs_certificate: 'A concession needs its certificate, as a document of type “Other”.',
    not_returnable: 'This ticket can no longer be returned. Give no money back.',
    refund_changed: 'The refund is now {{refund, money}}. Check it and confirm again.',
    sold_online: 'This ticket was bought online, and is returned in the app.',
    nothing_owed: 'Nothing is owed: it has just been paid out. Give no money back.',
    cannot_void: 'This sale has just been returned, or only an operator can void it by now. Give no money back.',
    shift_closed: 'This shift is already closed.',
    shift_changed: 'The shift’s cash is now {{cash, money}}. Count it again.',
  },
  ru: {
    route_not_sold: 'На этот рейс не продают билеты между этими причалами.',
    not_on_sale: 'Рейс уже отправился или отменён.',
    too_few_places: 'Не хватает мест: нужно {{wanted}}, свободно {{free}}.',
    seating_falls_short:
      'Пока не продано: мест лучше нет. Предупредите пассажиров и продайте ещё раз или выберите места вручную.',
    price_changed: 'Теперь цена — {{total, money}}.',
    documents_required: 'Нужен документ каждого пассажира.',
    sex_and_citizenship_required: 'Нужны пол и гражданство каждого пассажира.',
    born_after_departure: 'Дата рождения позже даты отправления.',
    too_old_for_child_fare: 'По дате рождения детский тариф не подходит.',
    too_old_for_lap: 'По дате рождения ребёнку нужно отдельное место.',
    concession_needs_certificate: 'Для льготы нужно удостоверение: документ типа «Другой».',
    not_returnable: 'Этот билет уже нельзя вернуть. Не выдавайте деньги.',
    refund_changed: 'Теперь к возврату {{refund, money}}. Проверьте сумму и подтвердите ещё раз.',
    sold_online: 'Билет куплен онлайн, его возвращают в приложении.',
    nothing_owed: 'Возврат только что выдан. Не выдавайте деньги повторно.',
    cannot_void:
      'Продажа только что возвращена, либо аннулировать её теперь может только оператор. Не выдавайте деньги.',
    shift_closed: 'Эта смена уже закрыта.',
    shift_changed: 'Теперь наличных в смене {{cash, money}}. Пересчитайте.',
  },
});
