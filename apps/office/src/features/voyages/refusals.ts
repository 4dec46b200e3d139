import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    vessel_busy: 'The vessel is on another voyage then, which leaves on {{departAt, dateTime}}.',
    leg_takes_no_time: 'Stop {{stop}} would be reached in no time. Times are local to each pier: check its time zone.',
    no_such_stop: 'The voyage doesn’t make this stop.',
    leaves_in_the_past: 'This departure would be in the past.',
    voyage_is_over: 'This voyage has already arrived or been cancelled.',
    voyage_cannot_be_deleted: 'This voyage has had bookings. Cancel it instead.',
    stop_is_behind: 'By the crew’s marks, the vessel has already been at this stop.',
    too_few_stops_left: 'Fewer than two stops would be left. Cancel the voyage instead.',
    arrives_before_leaving: 'The vessel would arrive here before it leaves the stop before.',
    nothing_changes: 'This would change nothing.',
    passengers_do_not_fit:
      'The passengers don’t fit. On the fullest leg: {{people}}. Places on that vessel: {{places}}, capacity: {{capacity}}.',
    child_without_adult: 'A child would be in a cabin with no adult of their party. Choose the places by hand.',
    place_taken: 'Already taken: {{placeIds, list}}.',
    unknown_place: 'This vessel has no place {{placeIds, list}}.',
  },
  ru: {
    vessel_busy: 'Судно в это время в другом рейсе, с отправлением {{departAt, dateTime}}.',
    leg_takes_no_time:
      'До остановки {{stop}} получается ноль минут пути. Время указывается местное: проверьте часовой пояс причала.',
    no_such_stop: 'У рейса нет такой остановки.',
    leaves_in_the_past: 'Такое отправление оказалось бы в прошлом.',
    voyage_is_over: 'Этот рейс уже завершён или отменён.',
    voyage_cannot_be_deleted: 'На этот рейс были брони. Его можно только отменить.',
    stop_is_behind: 'По отметкам экипажа судно уже было на этой остановке.',
    too_few_stops_left: 'Осталось бы меньше двух остановок. Отмените рейс целиком.',
    arrives_before_leaving: 'Судно прибыло бы сюда раньше, чем отойдёт от предыдущей остановки.',
    nothing_changes: 'Это ничего не изменит.',
    passengers_do_not_fit:
      'Пассажиры не помещаются. На самом загруженном участке: {{people}}. Мест на судне: {{places}}, вместимость: {{capacity}}.',
    child_without_adult: 'Ребёнок оказался бы в каюте без своих взрослых. Выберите места вручную.',
    place_taken: 'Уже заняты: {{placeIds, list}}.',
    unknown_place: 'На этом судне нет мест {{placeIds, list}}.',
  },
});
