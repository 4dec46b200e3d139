import { Box, Typography } from '@mui/material';
import type { Kopecks } from '@river-ferry/domain/money';
import type { ReactNode } from 'react';
import { useFormat } from '../../kit/index.ts';

export function Amount({ label, amount }: { label: string; amount: Kopecks }): ReactNode {
  return (
    <Box role="group" aria-label={label}>
      <Typography variant="body2" color="text.secondary">
        {label}
      </Typography>
      <Typography fontSize="1.75rem" fontWeight={700} lineHeight={1.15} whiteSpace="nowrap">
        {useFormat().money(amount)}
      </Typography>
    </Box>
  );
}
