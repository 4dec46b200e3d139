import { Box, Link, Paper, Typography } from '@mui/material';
import { formatPhone } from '@river-ferry/domain/phone';
import type { ReactNode } from 'react';

export function PhoneLink({ phone }: { phone: string | null }): ReactNode {
  return (
    phone && (
      <Link href={`tel:${phone}`} whiteSpace="nowrap" display="inline-block">
        {formatPhone(phone)}
      </Link>
    )
  );
}

/** Names and values. One with no value is left out. */
export function Facts({ of }: { of: [name: string, value: ReactNode][] }): ReactNode {
  return (
    <Box component="dl" m={0} display="grid" gap={2} gridTemplateColumns="repeat(auto-fill, minmax(190px, 1fr))">
      {of
        .filter(([, value]) => value || value === 0)
        .map(([name, value]) => (
          <div key={name}>
            <Typography component="dt" variant="body2" color="text.secondary">
              {name}
            </Typography>
            <Typography component="dd" sx={{ overflowWrap: 'anywhere' }}>
              {value}
            </Typography>
          </div>
        ))}
    </Box>
  );
}

/** A page's headline figures. */
export function Figures({ of }: { of: [name: string, value: string | number][] }): ReactNode {
  return (
    <Box component="dl" m={0} display="grid" gap={1.5} gridTemplateColumns="repeat(auto-fit, minmax(136px, 1fr))">
      {of.map(([name, value]) => (
        <Paper key={name} variant="outlined" sx={{ p: 2 }}>
          <Typography component="dt" variant="body2" color="text.secondary">
            {name}
          </Typography>
          <Typography component="dd" fontSize={{ xs: '1.125rem', sm: '1.5rem' }} fontWeight={700}>
            {value}
          </Typography>
        </Paper>
      ))}
    </Box>
  );
}
