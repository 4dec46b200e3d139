import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    unreadable_file: '{{cause}}',
    import_has_problems: 'Nothing was saved: something has changed since the preview. The problems are listed above.',
    import_incomplete: 'Give the fares, the seats and the return rule first.',
    nothing_to_export: 'There are no voyages ahead to export.',
  },
  ru: {
    unreadable_file: '{{cause}}',
    import_has_problems: 'Ничего не сохранено: после проверки что-то изменилось. Ошибки перечислены выше.',
    import_incomplete: 'Сначала укажите тарифы, места и правило возврата.',
    nothing_to_export: 'Выгружать нечего: предстоящих рейсов нет.',
  },
});
