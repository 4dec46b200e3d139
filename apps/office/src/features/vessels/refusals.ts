import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    vessel_name_taken: 'Another of your vessels has this name.',
    vessel_in_use: 'This vessel has voyages or lines, so it can’t be deleted.',
    crew_is_full: 'The crew is full. Remove someone first.',
  },
  ru: {
    vessel_name_taken: 'У вас уже есть судно с таким названием.',
    vessel_in_use: 'У судна есть рейсы или линии, поэтому удалить его нельзя.',
    crew_is_full: 'В экипаже больше нет мест. Сначала уберите кого-нибудь.',
  },
});
