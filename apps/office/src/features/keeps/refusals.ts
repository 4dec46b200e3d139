import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    not_in_crew: 'This person is no longer in the vessel’s crew.',
    no_such_leg: 'The first stop must come before the last, and both must still be served.',
  },
  ru: {
    not_in_crew: 'Этого человека больше нет в экипаже судна.',
    no_such_leg: 'Первая остановка должна быть раньше последней, и судно должно заходить на обе.',
  },
});
