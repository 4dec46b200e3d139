import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    too_many_ledger_rows: 'These days have more than {{max}} rows. Choose fewer days; CSV takes more rows than Excel.',
  },
  ru: {
    too_many_ledger_rows:
      'За эти дни больше {{max}} строк. Выберите меньше дней; в CSV помещается больше, чем в Excel.',
  },
});
