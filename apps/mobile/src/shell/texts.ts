import { defineTexts } from '../i18n/index.ts';

export const useTexts = defineTexts('shell', {
  en: {
    home: 'Home',
    trips: 'Trips',
    profile: 'Profile',
    voyages: 'Voyages',
    orders: 'Orders',
    rides: 'Rides',
    earnings: 'Earnings',
    notFoundTitle: 'There is no such page',
    notFoundMessage: 'The link may be out of date.',
    toStart: 'Go to the start',
  },
  ru: {
    home: 'Главная',
    trips: 'Поездки',
    profile: 'Профиль',
    voyages: 'Рейсы',
    orders: 'Заказы',
    rides: 'Поездки',
    earnings: 'Доход',
    notFoundTitle: 'Такой страницы нет',
    notFoundMessage: 'Возможно, ссылка устарела.',
    toStart: 'На главную',
  },
});
