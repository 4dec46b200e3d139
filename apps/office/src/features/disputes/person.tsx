import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { PhoneLink } from '../../kit/index.ts';

export function Person({ name, phone }: { name?: string | null; phone: string | null }): ReactNode {
  return (
    <Box component="span" display="block">
      {name}
      <br />
      <PhoneLink phone={phone} />
    </Box>
  );
}
