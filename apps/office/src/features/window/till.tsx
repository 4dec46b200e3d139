import { Box, Button, FormControlLabel, Radio, RadioGroup, Stack } from '@mui/material';
import type { Kopecks } from '@river-ferry/domain/money';
import { PIER_TENDERS, type PierTender } from '@river-ferry/domain/pier-sales';
import type { ReactNode, Ref } from 'react';
import { MoneyField } from '../../kit/index.ts';
import { Amount } from './amount.tsx';
import { SaleFailure } from './lost-sale.tsx';
import { useTexts } from './texts.ts';

export interface Payment {
  tender: PierTender;
  /** Null for the exact money. */
  received: Kopecks | null;
}

/** Negative when the cash is short, and NaN while it is no amount. */
export function changeFor({ tender, received }: Payment, total: Kopecks): Kopecks | null {
  return tender === 'cash' && received !== null ? received - total : null;
}

interface TillProps {
  payment: Payment;
  total: Kopecks;
  /** Why nothing can be sold yet. */
  obstacle: string | null;
  wasTried: boolean;
  isSelling: boolean;
  error: unknown;
  cashRef: Ref<HTMLInputElement>;
  onChange(payment: Payment): void;
}

export function Till({
  payment,
  total,
  obstacle,
  wasTried,
  isSelling,
  error,
  cashRef,
  onChange,
}: TillProps): ReactNode {
  const t = useTexts();
  const change = changeFor(payment, total);
  const isWrong = wasTried && change !== null && !(change >= 0);
  return (
    <Stack gap={2} pt={2} borderTop={1} borderColor="divider">
      <SaleFailure error={error} />
      <Stack direction="row" gap={2} alignItems="flex-start" flexWrap="wrap">
        <RadioGroup
          row
          aria-label={t('tender')}
          value={payment.tender}
          onChange={(_, tender) => onChange({ ...payment, tender: tender as PierTender })}
        >
          {PIER_TENDERS.map((tender) => (
            <FormControlLabel key={tender} value={tender} control={<Radio />} label={t(tender)} />
          ))}
        </RadioGroup>
        <Box flex="1 1 160px">
          <MoneyField
            label={t('received')}
            inputRef={cashRef}
            disabled={payment.tender !== 'cash'}
            value={payment.received}
            onChange={(received) => onChange({ ...payment, received })}
            error={isWrong}
            helperText={isWrong && change < 0 && t('short', { amount: -change })}
          />
        </Box>
      </Stack>
      <Stack direction="row" gap={4} rowGap={2} alignItems="center" flexWrap="wrap">
        <Amount label={t('total')} amount={total} />
        {change !== null && change >= 0 && <Amount label={t('change')} amount={change} />}
        <Button
          type="submit"
          variant="contained"
          size="large"
          disabled={obstacle !== null}
          loading={isSelling}
          sx={{ ml: 'auto', minWidth: 200 }}
        >
          {obstacle ?? t('sell', { total })}
        </Button>
      </Stack>
    </Stack>
  );
}
