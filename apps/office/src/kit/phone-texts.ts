import { defineTexts } from './i18n.ts';

export const usePhoneTexts = defineTexts('phone', {
  en: {
    lostNumber: 'Lost {{phone}}',
    lostPost:
      'A lost number has passed to someone else, but the old account still has access. If you meant the number’s new owner, remove the old account and add the number again.',
  },
  ru: {
    lostNumber: 'Утрачен {{phone}}',
    lostPost:
      'Утраченный номер перешёл к другому человеку, но у прежнего аккаунта остался доступ. Если вам нужен новый владелец номера, уберите прежний аккаунт и добавьте номер заново.',
  },
});
