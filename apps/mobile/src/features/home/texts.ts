import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('home', {
  en: {
    title: 'Where to today?',
    hello: 'Hello, {{name}}',
    intercity: 'Intercity',
    intercityHint: 'Ferry tickets, seats and cabins',
    taxi: 'Water taxi',
    taxiHint: 'A boat of your own',
    shared: 'Shared rides',
    sharedHint: 'Join a captain’s trip',
    feed: 'News and offers',
    news: 'News',
    offer: 'Offer',
    noNews: 'Nothing new for now. Timetable changes and offers will appear here.',
  },
  ru: {
    title: 'Куда отправимся?',
    hello: 'Здравствуйте, {{name}}',
    intercity: 'Между городами',
    intercityHint: 'Билеты, места и каюты',
    taxi: 'Водное такси',
    taxiHint: 'Катер по вызову',
    shared: 'Попутные поездки',
    sharedHint: 'Место в катере',
    feed: 'Новости и акции',
    news: 'Новость',
    offer: 'Акция',
    noNews: 'Пока ничего нового. Здесь появятся изменения расписания и акции.',
  },
});
