import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: { deletion_must_wait: 'The account can’t be deleted while a trip or a payment is open.' },
  ru: { deletion_must_wait: 'Аккаунт нельзя удалить, пока есть незавершённая поездка или платёж.' },
});
