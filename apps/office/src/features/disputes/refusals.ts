import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    dispute_settled: 'Someone has already settled this dispute.',
  },
  ru: {
    dispute_settled: 'Этот спор уже решён.',
  },
});
