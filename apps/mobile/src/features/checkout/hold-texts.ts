import { defineTexts } from '../../i18n/index.ts';

export const useHoldTexts = defineTexts('holds', {
  en: {
    otherHold: 'You also hold places for {{when}}',
    otherHoldStays: 'A new booking won’t release them.',
    otherHoldGoes: 'A new booking will release that one ({{route}}), since you can’t have more unpaid ones.',
    released: 'Its places are no longer held.',
    replaced: 'A newer booking of yours took its place.',
    not_carried: 'This trip can no longer carry you, so its places aren’t held.',
    no_room: 'The carrier changed the vessel or its seating, and places like yours are gone.',
    old_ticket_gone: 'The old ticket was returned, used or cancelled, so there is nothing to change or pay for.',
    child_left_alone: 'The change would have left a child with no adult, so the old tickets stand.',
  },
  ru: {
    otherHold: 'У вас есть и бронь на {{when}}',
    otherHoldStays: 'Новая бронь её не снимет.',
    otherHoldGoes: 'Новая бронь снимет её ({{route}}): больше неоплаченных броней держать нельзя.',
    released: 'Места за вами больше не держим.',
    replaced: 'Её заменила ваша новая бронь.',
    not_carried: 'Этот рейс вас уже не довезёт, поэтому места больше не держим.',
    no_room: 'Перевозчик заменил судно или рассадку, и таких мест не осталось.',
    old_ticket_gone: 'Прежний билет возвращён, использован или аннулирован: обменивать и оплачивать нечего.',
    child_left_alone: 'После обмена ребёнок остался бы без взрослого, поэтому действуют прежние билеты.',
  },
});
