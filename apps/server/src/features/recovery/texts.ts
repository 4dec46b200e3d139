import type { Language } from '@river-ferry/domain/language';
import { LINK_LIFE } from '@river-ferry/domain/sign-in';
import { DAY } from '@river-ferry/domain/time';

const LINK_DAYS = LINK_LIFE.number / DAY;

const en = {
  code: {
    heading: 'Your River Ferry sign-in code',
    paragraphs: (code: string) => [
      `Your code is ${code}. Share it with nobody.`,
      'If you aren’t signing in, your phone number may have passed to someone else. Move your account to a new one in the app, under Profile.',
    ],
  },
  numberLost: {
    heading: 'Your account needs a new phone number',
    notice: 'Someone else has your old number. Your tickets are safe.',
    paragraphs: (phone: string) => [
      `Someone who receives text messages at ${phone} has started a new River Ferry account with it. They saw nothing of yours.`,
      'Your tickets and documents are safe, and your devices stay signed in. Until you give a new number, you get no text messages and can’t sign in anywhere else.',
      `Give one in the app, under Profile, or by this link. It works once, for ${LINK_DAYS} days.`,
    ],
    action: 'Give a new number',
  },
  numberChanged: {
    heading: 'Your account’s phone number was set',
    paragraphs: (phone: string) => [
      `You sign in to River Ferry with ${phone}.`,
      'If you didn’t ask for this, reply to this letter at once.',
    ],
  },
};

const ru: typeof en = {
  code: {
    heading: 'Код для входа в River Ferry',
    paragraphs: (code) => [
      `Ваш код — ${code}. Никому его не сообщайте.`,
      'Если входите не вы, ваш номер мог перейти к другому человеку. Перенесите аккаунт на новый номер в приложении, в разделе «Профиль».',
    ],
  },
  numberLost: {
    heading: 'Вашему аккаунту нужен новый номер',
    notice: 'Прежний номер перешёл к другому человеку. Ваши билеты целы.',
    paragraphs: (phone) => [
      `Человек, который получает СМС на ${phone}, завёл на этот номер новый аккаунт River Ferry. Ваших данных он не видел.`,
      'Билеты и документы целы, вход на ваших устройствах сохранён. Пока нет нового номера, СМС вам не приходят и войти на другом устройстве нельзя.',
      `Укажите номер в приложении, в разделе «Профиль», или по этой ссылке. Она действует один раз, ${LINK_DAYS} дней.`,
    ],
    action: 'Указать новый номер',
  },
  numberChanged: {
    heading: 'Для вашего аккаунта задан номер',
    paragraphs: (phone) => [
      `Номер для входа в River Ferry: ${phone}.`,
      'Если вы об этом не просили, сразу ответьте на это письмо.',
    ],
  },
};

export const TEXTS: Record<Language, typeof en> = { en, ru };
