import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('privacy', {
  en: {
    title: 'Your data',
    rowHint: 'Download it, or delete the account',
    exportTitle: 'Download a copy',
    exportMessage:
      'One file with your profile, documents, trips and messages. It holds document numbers, so keep it safe.',
    exportAction: 'Download my data',
    deleteTitle: 'Delete the account',
    deleteMessage:
      'Your name, phone, e-mail, documents and messages are erased for good. The amounts of past payments stay in our books, with no name on them.',
    deleteAction: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'This can’t be undone. You will be signed out on every device.',
    keep: 'Keep my account',
    deleted: 'Your account has been deleted',
    mustWait: 'It can’t be deleted yet',
    upcoming_trip: 'You have a trip ahead. Wait until it is over, or return the tickets.',
    active_ride: 'A ride is under way.',
    unsettled_money: 'A payment, refund or payout isn’t settled.',
    last_admin: 'You are the only administrator. Add another first.',
    needsNetwork: 'Both need a connection.',
  },
  ru: {
    title: 'Ваши данные',
    rowHint: 'Скачать копию или удалить аккаунт',
    exportTitle: 'Скачать копию',
    exportMessage:
      'Один файл с профилем, документами, поездками и сообщениями. В нём есть номера документов — берегите его.',
    exportAction: 'Скачать мои данные',
    deleteTitle: 'Удалить аккаунт',
    deleteMessage:
      'Имя, телефон, почта, документы и сообщения будут стёрты навсегда. Суммы прошлых платежей останутся в учёте без вашего имени.',
    deleteAction: 'Удалить мой аккаунт',
    confirmTitle: 'Удалить аккаунт навсегда?',
    confirmMessage: 'Это нельзя отменить. Вы выйдете из аккаунта на всех устройствах.',
    keep: 'Оставить аккаунт',
    deleted: 'Аккаунт удалён',
    mustWait: 'Пока удалить нельзя',
    upcoming_trip: 'У вас впереди поездка. Дождитесь её конца или верните билеты.',
    active_ride: 'Сейчас идёт поездка.',
    unsettled_money: 'Платёж, возврат или выплата ещё не завершены.',
    last_admin: 'Вы единственный администратор. Сначала добавьте другого.',
    needsNetwork: 'Для этого нужна связь.',
  },
});
