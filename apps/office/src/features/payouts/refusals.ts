import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    more_than_owed: 'Only {{owed, money}} is owed. Check the amount, or mark it as an advance.',
  },
  ru: {
    more_than_owed: 'К выплате только {{owed, money}}. Проверьте сумму или отметьте аванс.',
  },
});
