import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    number_in_use: 'Another account signs in with this number. Its owner must delete it or move it first.',
    not_for_authenticator: 'Only operators and administrators use an authenticator.',
  },
  ru: {
    number_in_use: 'С этим номером входит другой аккаунт. Сначала владелец должен удалить или перенести его.',
    not_for_authenticator: 'Аутентификатор нужен только операторам и администраторам.',
  },
});
