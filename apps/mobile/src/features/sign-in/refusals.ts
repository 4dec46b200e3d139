import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    country_not_served: 'Codes aren’t sent to this kind of number or to its country.',
    resend_too_soon: 'You can ask for a new code in {{retryAfterSeconds, wait}}.',
    too_many_codes: 'Too many codes were requested. The next can be sent in {{retryAfterSeconds, wait}}.',
    too_many_guesses: 'Too many wrong codes. Try again in {{retryAfterSeconds, wait}}.',
    code_not_sent: 'The message service isn’t taking messages just now.',
    wrong_code: 'That code is wrong. Tries left: {{guessesLeft}}.',
    code_expired: 'This code is no longer valid. Ask for a new one.',
    profile_incomplete: 'Give your name and your consent first.',
    email_required: 'Give an e-mail address for the receipt first.',
  },
  ru: {
    country_not_served: 'На такие номера и в эту страну коды не отправляются.',
    resend_too_soon: 'Новый код можно запросить через {{retryAfterSeconds, wait}}.',
    too_many_codes: 'Запрошено слишком много кодов. Следующий можно отправить через {{retryAfterSeconds, wait}}.',
    too_many_guesses: 'Слишком много неверных кодов. Повторите через {{retryAfterSeconds, wait}}.',
    code_not_sent: 'Служба СМС сейчас не принимает сообщения.',
    wrong_code: 'Неверный код. Осталось попыток: {{guessesLeft}}.',
    code_expired: 'Этот код больше не действует. Запросите новый.',
    profile_incomplete: 'Сначала укажите имя и дайте согласие.',
    email_required: 'Сначала укажите почту для чека.',
  },
});
