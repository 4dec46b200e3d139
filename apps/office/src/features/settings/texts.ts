import { defineTexts } from '../../kit/index.ts';

export const useTexts = defineTexts('settings', {
  en: {
    title: 'Settings',
    applies: 'A change applies to later offers and rides only.',
    taxi: 'Water taxis and shared rides',
    commissionPct: 'The service’s commission, %',
    cancelFeePct: 'Cancellation fee, % of the price',
    cancelFeeHint: 'Once the boat has arrived',
    payInstructions: 'Where captains pay commission that they owe',
    rule: 'Return rule for shared rides',
  },
  ru: {
    title: 'Настройки',
    applies: 'Изменения действуют только для новых предложений и поездок.',
    taxi: 'Водное такси и попутные поездки',
    commissionPct: 'Комиссия сервиса, %',
    cancelFeePct: 'Плата за отмену, % от цены',
    cancelFeeHint: 'После того как катер подошёл',
    payInstructions: 'Куда капитанам платить комиссию',
    rule: 'Правило возврата для попутных поездок',
  },
});
