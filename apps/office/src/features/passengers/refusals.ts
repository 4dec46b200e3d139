import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    beyond_fare: 'Only {{refundable, money}} of this fare is left to refund.',
    lap_child_goes_with_adult: 'A lap child’s ticket is returned with the adult’s.',
    traveller_is_aboard:
      'This traveller is aboard, and a refund would put their place on sale. Refund after their stop, or have the crew undo the check-in.',
    nothing_to_send: 'This booking has no ticket that stands.',
    nowhere_to_send: 'This booking has no e-mail address.',
  },
  ru: {
    beyond_fare: 'По этому билету можно вернуть не больше {{refundable, money}}.',
    lap_child_goes_with_adult: 'Билет ребёнка на руках возвращается вместе со взрослым.',
    traveller_is_aboard:
      'Пассажир на борту, а после возврата его место поступило бы в продажу. Верните деньги после его остановки или попросите экипаж отменить посадку.',
    nothing_to_send: 'В заказе нет действующих билетов.',
    nowhere_to_send: 'У заказа нет адреса почты.',
  },
});
