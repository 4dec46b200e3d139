import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    pier_name_taken: 'Another pier has this name.',
    pier_in_use: 'Voyages or lines call at this pier, so it can’t be deleted.',
    pier_zone_in_use:
      'That zone would change the times of voyages that are still to call here. Cancel or delete them first.',
  },
  ru: {
    pier_name_taken: 'Причал с таким названием уже есть.',
    pier_in_use: 'К причалу заходят рейсы или линии, поэтому удалить его нельзя.',
    pier_zone_in_use: 'С этим поясом изменится время предстоящих рейсов. Сначала отмените или удалите их.',
  },
});
