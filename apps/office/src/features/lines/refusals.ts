import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    too_many_voyages: 'This line would make {{voyages}} voyages, and the limit is {{max}}. Split the season in two.',
    too_many_lines: 'You have reached the limit on lines. Reuse an old one for the new season.',
    season_is_empty: 'This season has no voyage still to come. Check its dates and weekdays.',
    line_has_bookings:
      'This line has had bookings or places off sale, so it can’t be deleted. Shorten its season instead.',
  },
  ru: {
    too_many_voyages: 'Рейсов на линии получится {{voyages}}, а предел — {{max}}. Разделите сезон на два.',
    too_many_lines: 'Достигнут предел числа линий. Задайте новый сезон одной из старых.',
    season_is_empty: 'В этом сезоне нет ни одного будущего рейса. Проверьте даты и дни недели.',
    line_has_bookings: 'На линии были брони или снятые с продажи места, поэтому удалить её нельзя. Сократите сезон.',
  },
});
