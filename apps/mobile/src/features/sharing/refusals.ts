import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: { not_shareable: 'This trip is over, so there is nothing to share.' },
  ru: { not_shareable: 'Поездка уже закончилась, делиться нечем.' },
});
