import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    refund_under_minimum:
      'The payment provider refunds no sum under 1 ₽, and leaves none. It can refund {{nearest, money}}.',
    beyond_fare: 'Only {{refundable, money}} of this fare is left to refund.',
    lap_child_goes_with_adult: 'A lap child’s ticket is returned with the adult’s.',
    traveller_is_aboard:
      'This traveller is aboard, and a refund would put their place on sale. Refund after their stop, or have the crew undo the check-in.',
    nothing_to_send: 'This booking has no ticket that stands.',
    child_needs_adult:
      'A child under {{age}} needs an adult of 18 or over. Add one, or confirm that the adult has a ticket.',
    lap_needs_adult: 'Only someone of 18 or over can bring a lap child.',
    child_left_alone: 'A child would be left without an adult. Deal with the child’s ticket first.',
    not_amendable: 'The ticket was returned or the vessel has left, so it can’t be changed.',
    change_under_way: 'The buyer is changing this ticket’s date. Try again in 15 minutes.',
    lap_not_free: 'This traveller can’t take a lap child: they already have one, or their ticket was returned.',
    lap_child_boarded: 'One of the two adults has boarded, so the child can’t be moved.',
    vessel_full: 'The vessel is full: it may carry nobody else, not even on a lap.',
    document_in_use: 'The buyer already has a place on this voyage for this document.',
    nowhere_to_send: 'This booking has no e-mail address.',
  },
  ru: {
    child_needs_adult:
      'Ребёнку младше {{age}} лет нужен совершеннолетний. Добавьте его или отметьте, что у взрослого билет есть.',
    lap_needs_adult: 'Ребёнка на руках может везти только совершеннолетний.',
    child_left_alone: 'Ребёнок останется без взрослого. Сначала оформите возврат детского билета.',
    not_amendable: 'Билет возвращён или судно уже отправилось, изменить его нельзя.',
    change_under_way: 'Покупатель меняет дату этого билета. Повторите через 15 минут.',
    lap_not_free: 'Этот пассажир не может взять ребёнка на руки: с ним уже едет ребёнок или его билет возвращён.',
    lap_child_boarded: 'Один из двух взрослых уже прошёл посадку, передать ребёнка нельзя.',
    vessel_full: 'Судно заполнено: на борт нельзя взять никого, даже на руках.',
    document_in_use: 'По этому документу у покупателя уже есть место на рейсе.',
    refund_under_minimum:
      'Платёжный сервис не возвращает и не оставляет сумму меньше 1 ₽. Можно вернуть {{nearest, money}}.',
    beyond_fare: 'По этому билету можно вернуть не больше {{refundable, money}}.',
    lap_child_goes_with_adult: 'Билет ребёнка на руках возвращается вместе со взрослым.',
    traveller_is_aboard:
      'Пассажир на борту, а после возврата его место поступило бы в продажу. Верните деньги после его остановки или попросите экипаж отменить посадку.',
    nothing_to_send: 'В заказе нет действующих билетов.',
    nowhere_to_send: 'У заказа нет адреса почты.',
  },
});
