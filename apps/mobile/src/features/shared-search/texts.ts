import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('sharedSearch', {
  en: {
    title: 'Shared rides',
    via: 'Via {{places, list}}',
    perSeat: 'a seat',
    seatsLeft: { one: '{{count}} seat left', other: '{{count}} seats left' },
    full: 'Full',
    allHeld: 'The last seats are on hold',
    yourHold: 'Held for you',
    ride: 'Ride on {{day}}',
    seats: 'Seats',
    noDocument: 'No documents are needed. The departure time is for the first point; the arrival is an estimate.',
    book: { one: 'Book {{count}} seat for {{total, money}}', other: 'Book {{count}} seats for {{total, money}}' },
    bookOffline: 'Booking needs a connection.',
  },
  ru: {
    title: 'Попутные поездки',
    via: 'Через {{places, list}}',
    perSeat: 'за место',
    seatsLeft: { one: 'Осталось {{count}} место', few: 'Осталось {{count}} места', many: 'Осталось {{count}} мест' },
    full: 'Мест нет',
    allHeld: 'Последние места забронированы',
    yourHold: 'Ваша бронь',
    ride: 'Поездка {{day}}',
    seats: 'Места',
    noDocument: 'Документы не нужны. Время отправления указано для первой точки, остальное — примерно.',
    book: {
      one: 'Взять {{count}} место за {{total, money}}',
      few: 'Взять {{count}} места за {{total, money}}',
      many: 'Взять {{count}} мест за {{total, money}}',
    },
    bookOffline: 'Для бронирования нужна связь.',
  },
});
