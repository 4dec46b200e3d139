import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    beyond_fare: 'Only {{refundable, money}} of this fare is left to refund.',
    lap_child_goes_with_adult: 'A lap child’s ticket is returned with the adult’s.',
    nothing_to_send: 'This booking has no ticket that stands.',
    nowhere_to_send: 'This booking has no e-mail address.',
  },
  ru: {
    beyond_fare: 'По этому билету можно вернуть не больше {{refundable, money}}.',
    lap_child_goes_with_adult: 'Билет ребёнка на руках возвращается вместе со взрослым.',
    nothing_to_send: 'В заказе нет действующих билетов.',
    nowhere_to_send: 'У заказа нет адреса почты.',
  },
});
