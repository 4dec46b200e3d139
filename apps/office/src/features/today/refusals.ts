import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    already_settled: 'Someone has already settled this.',
    wrong_remedy: 'This item isn’t settled that way.',
    note_required: 'Say in the note what was done about the money.',
  },
  ru: {
    already_settled: 'Это уже кто-то решил.',
    wrong_remedy: 'Таким способом это не решается.',
    note_required: 'Напишите, что сделано с деньгами.',
  },
});
