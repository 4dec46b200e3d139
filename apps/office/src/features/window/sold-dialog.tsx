import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, Typography } from '@mui/material';
import type { Sale } from '@river-ferry/contract/office/window';
import type { Kopecks } from '@river-ferry/domain/money';
import { type ReactNode, useId } from 'react';
import { useFormat, useKitTexts } from '../../kit/index.ts';
import { Amount } from './amount.tsx';
import { usePrint } from './printer.tsx';
import { TicketSlips, usePlaceText } from './slips.tsx';
import { useTexts } from './texts.ts';

export interface Sold {
  sale: Sale;
  change: Kopecks | null;
}

interface SoldDialogProps extends Sold {
  /** The answer came after the cashier had moved on: nothing was printed, and no stray Enter may dismiss it. */
  isLate?: boolean;
  onClose(): void;
}

/** It stands between one sale and the next, so that a second click or Enter can't sell again. */
export function SoldDialog({ sale, change, isLate, onClose }: SoldDialogProps): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const print = usePrint();
  const placeText = usePlaceText();
  const titleId = useId();
  const { from, to } = sale.trip;
  return (
    <Dialog
      open
      fullWidth
      maxWidth="xs"
      transitionDuration={0}
      disableRestoreFocus
      aria-labelledby={titleId}
      onClose={(_, reason) => reason === 'escapeKeyDown' && onClose()}
    >
      <DialogTitle id={titleId}>{t('sold')}</DialogTitle>
      <DialogContent>
        <Stack gap={2}>
          {isLate && <Alert severity="info">{`${t('lateSale')} ${t('lateSaleHint')}`}</Alert>}
          <Stack direction="row" gap={4} flexWrap="wrap">
            <Amount label={t(sale.tender === 'cash' ? 'takeCash' : 'takeTerminal')} amount={sale.total} />
            {change !== null && <Amount label={t('change')} amount={change} />}
          </Stack>
          <div>
            <Typography fontWeight={600}>{`${format.name(to)} · ${format.dateTime(from.departAt)}`}</Typography>
            <Typography color="text.secondary">{`${t('seat')}: ${sale.tickets.map(placeText).join('; ')}`}</Typography>
          </div>
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={() => print(<TicketSlips sale={sale} />)}>{isLate ? kit('print') : t('reprint')}</Button>
        <Button variant="contained" autoFocus={!isLate} onClick={onClose}>
          {t('nextSale')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
