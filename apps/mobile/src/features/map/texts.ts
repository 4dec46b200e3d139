import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('map', {
  en: {
    map: 'Map',
    back: 'Back',
    boat: 'Boat',
    boatAt: 'Boat at {{coordinates}}',
    failed: 'The map isn’t loading',
    reload: 'Load the map again',
    recentre: 'Show the whole route',
  },
  ru: {
    map: 'Карта',
    back: 'Назад',
    boat: 'Катер',
    boatAt: 'Катер в точке {{coordinates}}',
    failed: 'Карта не загружается',
    reload: 'Загрузить карту заново',
    recentre: 'Показать весь маршрут',
  },
});
