import { Box, Checkbox, FormControlLabel, TextField, Typography } from '@mui/material';
import { findSales } from '@river-ferry/contract/office/window';
import { SECOND } from '@river-ferry/domain/time';
import { type ReactNode, useState } from 'react';
import { Loaded, Panel, useRead, useSettled } from '../../kit/index.ts';
import { FoundSale } from './found-sale.tsx';
import { useTexts } from './texts.ts';

const TYPING_PAUSE = 250;

/** The field also takes a desk scanner, which types the QR's text. */
export function LookUp(): ReactNode {
  const t = useTexts();
  const [typed, setTyped] = useState('');
  const text = useSettled(typed.replace(/\s+/g, ' ').trim(), TYPING_PAUSE);
  const [onlyOwed, setOnlyOwed] = useState(false);
  const found = useRead(findSales, { body: { text, onlyOwed } }, { refetchInterval: 5 * SECOND });
  return (
    <Panel title={t('find')}>
      <TextField
        type="search"
        name="look-up"
        label={t('findBy')}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
        onFocus={({ target }) => target.select()}
        autoComplete="off"
        slotProps={{ htmlInput: { maxLength: 400 } }}
      />
      <FormControlLabel
        label={t('onlyOwed')}
        control={<Checkbox checked={onlyOwed} onChange={(_, checked) => setOnlyOwed(checked)} />}
        sx={{ my: -1.5 }}
      />
      <Loaded query={found}>
        {({ items, hasMore }) => (
          <>
            <Box component="ul" m={0} p={0} maxHeight={420} overflow="auto" tabIndex={items.length > 0 ? 0 : undefined}>
              {items.map((sale) => (
                <FoundSale key={sale.id} sale={sale} />
              ))}
            </Box>
            {(items.length === 0 || hasMore) && (
              <Typography variant="body2" color="text.secondary" role="status">
                {t(hasMore ? 'tooManyFound' : text || onlyOwed ? 'nothingFound' : 'noSales')}
              </Typography>
            )}
          </>
        )}
      </Loaded>
    </Panel>
  );
}
