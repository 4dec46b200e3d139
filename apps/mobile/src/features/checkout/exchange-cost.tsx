import type { Kopecks } from '@river-ferry/domain/money';
import type { ReactElement } from 'react';
import { Card, Text } from '../../ui/index.ts';
import { PriceLines } from '../payment/index.ts';
import { useTexts } from './texts.ts';

interface ExchangeCostProps {
  /** Of the new tickets. */
  price: Kopecks;
  /** For the old ones. */
  refund: Kopecks;
  mayCostMore?: boolean;
}

export function ExchangeCost({ price, refund, mayCostMore }: ExchangeCostProps): ReactElement {
  const t = useTexts();
  const lines = [
    { key: 'new', label: t(mayCostMore ? 'newPriceFrom' : 'newPrice'), amount: price },
    { key: 'old', label: t('oldRefund'), amount: -refund },
  ];
  return (
    <Card>
      <PriceLines
        lines={lines}
        total={Math.abs(price - refund)}
        totalLabel={t(price < refund ? 'netGain' : mayCostMore ? 'netCostFrom' : 'netCost')}
      />
      <Text variant="small" color="quiet">
        {t(price === 0 && !mayCostMore ? 'freeExchangeHint' : 'exchangeHint')}
      </Text>
    </Card>
  );
}
