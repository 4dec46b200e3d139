import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    dispute_settled: 'Someone has already settled this dispute.',
    not_cancelled: 'This ride is not cancelled any more. Someone may have recorded it already.',
    fare_changed: 'The fare is now {{fare, money}}, so nothing was done. Check it and confirm again.',
  },
  ru: {
    dispute_settled: 'Этот спор уже решён.',
    not_cancelled: 'Эта поездка уже не отменена. Возможно, её только что записал кто-то другой.',
    fare_changed: 'Стоимость теперь {{fare, money}}, поэтому ничего не сделано. Проверьте и подтвердите снова.',
  },
});
