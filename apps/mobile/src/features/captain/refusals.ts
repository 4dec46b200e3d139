import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    not_a_captain: 'Register your boat first.',
    captain_not_verified: 'Your boat is still being checked.',
    captain_blocked: 'Your captain’s account is blocked.',
    captain_on_ride: 'Finish your active ride first.',
    boat_in_use: 'To change the papers or the capacity, go offline and finish or cancel your rides first.',
    not_a_picture: 'This file isn’t a photo, or is damaged. Choose a JPEG, PNG or WebP picture.',
    picture_too_large: 'This photo has too many pixels. Choose a smaller one.',
  },
  ru: {
    not_a_captain: 'Сначала зарегистрируйте катер.',
    captain_not_verified: 'Ваш катер ещё на проверке.',
    captain_blocked: 'Ваш аккаунт капитана заблокирован.',
    captain_on_ride: 'Сначала завершите текущую поездку.',
    boat_in_use: 'Чтобы изменить документы или вместимость, уйдите с линии и завершите или отмените поездки.',
    not_a_picture: 'Это не фотография, или файл повреждён. Выберите изображение JPEG, PNG или WebP.',
    picture_too_large: 'У фотографии слишком большое разрешение. Выберите другую.',
  },
});
