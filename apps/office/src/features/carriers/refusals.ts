import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    carrier_name_taken: 'Another carrier has this name.',
    carrier_in_use: 'This carrier has vessels, voyages or payouts, so it can’t be deleted.',
    works_elsewhere: 'This person works for {{carrier}}. Remove them there first.',
    staff_is_full: 'This carrier has too many staff. Remove someone first.',
  },
  ru: {
    carrier_name_taken: 'Перевозчик с таким названием уже есть.',
    carrier_in_use: 'У перевозчика есть суда, рейсы или выплаты, поэтому удалить его нельзя.',
    works_elsewhere: 'Этот человек работает у перевозчика «{{carrier}}». Сначала уберите его там.',
    staff_is_full: 'Сотрудников слишком много. Сначала уберите кого-нибудь.',
  },
});
