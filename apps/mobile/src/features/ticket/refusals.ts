import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    child_needs_adult: 'A child under {{age}} can’t travel without an adult of 18 or over on the same voyage.',
    lap_needs_adult: 'Only someone of 18 or over can bring a lap child.',
    child_left_alone:
      'A child would be left without an adult. Return the child’s ticket first, or change the date for both.',
    not_amendable: 'The ticket was returned or the vessel has left, so it can’t be changed.',
    already_corrected: 'This ticket has been corrected once. For another correction, call the carrier.',
    change_under_way: 'A change of date is waiting for this ticket. Pay for it or cancel it in Trips first.',
    lap_not_free: 'This passenger can’t take a lap child: they already have one, or their ticket was returned.',
    lap_child_boarded: 'One of the two adults has boarded, so the child can’t be moved.',
    vessel_full: 'The vessel is full: it may carry nobody else, not even on a lap.',
    not_returnable: 'This ticket can no longer be returned.',
    refund_changed: 'The refund is now {{refund, money}}. Check it and confirm again.',
  },
  ru: {
    child_needs_adult: 'Ребёнку младше {{age}} лет нужен совершеннолетний спутник на том же рейсе.',
    lap_needs_adult: 'Ребёнка на руках может везти только совершеннолетний.',
    child_left_alone: 'Ребёнок останется без взрослого. Сначала верните детский билет или смените дату обоим.',
    not_amendable: 'Билет возвращён или судно уже отправилось, изменить его нельзя.',
    already_corrected: 'Этот билет уже исправляли. Чтобы исправить ещё раз, позвоните перевозчику.',
    change_under_way: 'По этому билету начат обмен. Сначала оплатите или отмените его в «Поездках».',
    lap_not_free: 'Этот пассажир не может взять ребёнка на руки: с ним уже едет ребёнок или его билет возвращён.',
    lap_child_boarded: 'Один из двух взрослых уже прошёл посадку, передать ребёнка нельзя.',
    vessel_full: 'Судно заполнено: на борт нельзя взять никого, даже на руках.',
    not_returnable: 'Этот билет уже нельзя вернуть.',
    refund_changed: 'Теперь к возврату {{refund, money}}. Проверьте сумму и подтвердите ещё раз.',
  },
});
