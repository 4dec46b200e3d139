import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('sharing', {
  en: {
    ticket: 'Send this ticket',
    ticketHint: 'A link that opens without the app',
    ticketAbout:
      'Whoever has the link can board with this ticket and sees any delay. It shows no name and no document, and stops working after the trip.',
    ticketMessage: 'Your ferry ticket: {{url}}',
    ticketRevoked: 'A screenshot of the QR code still boards. To void the ticket itself, return it.',
    order: 'Share this ride',
    orderHint: 'Let someone follow the boat',
    orderAbout: 'Whoever has the link sees the route, the boat and where it is. It stops working after the ride.',
    orderMessage: 'Follow my water taxi ride: {{url}}',
    orderRevoked: 'Nobody can follow the ride with it now.',
    send: 'Send the link',
    copied: 'The link is copied',
    revoke: 'Turn the link off',
    revoked: 'The link no longer works',
    link: 'Your link',
    cannotShare: 'Couldn’t open the share sheet. Copy the link above.',
    offline: 'This needs a connection',
  },
  ru: {
    ticket: 'Отправить билет',
    ticketHint: 'Ссылка откроется без приложения',
    ticketAbout:
      'По ссылке можно пройти на посадку и узнать о задержке. В ней нет ни имени, ни документа, а после поездки она перестаёт работать.',
    ticketMessage: 'Ваш билет на рейс: {{url}}',
    ticketRevoked: 'Снимок QR-кода по-прежнему действует. Чтобы отменить сам билет, верните его.',
    order: 'Поделиться поездкой',
    orderHint: 'Близкие увидят, где катер',
    orderAbout: 'По ссылке видны маршрут, катер и где он сейчас. После поездки она перестаёт работать.',
    orderMessage: 'Моя поездка на водном такси: {{url}}',
    orderRevoked: 'Следить за поездкой по ней больше нельзя.',
    send: 'Отправить ссылку',
    copied: 'Ссылка скопирована',
    revoke: 'Отключить ссылку',
    revoked: 'Ссылка больше не действует',
    link: 'Ваша ссылка',
    cannotShare: 'Не удалось открыть меню «Поделиться». Скопируйте ссылку выше.',
    offline: 'Для этого нужна связь',
  },
});
