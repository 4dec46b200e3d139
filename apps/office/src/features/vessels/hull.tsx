import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useTexts } from './texts.ts';

/** A deck's outline, bow first. The cells are plain elements styled from here, since there may be thousands. */
export function Hull({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const t = useTexts();
  return (
    <Box role="group" aria-label={label} tabIndex={0} overflow="auto" maxWidth="100%">
      <Stack
        gap={0.5}
        sx={({ palette }) => ({
          width: 'fit-content',
          mx: 'auto',
          p: 2,
          pt: 3,
          border: 2,
          borderColor: 'divider',
          borderRadius: '50% 50% 20px 20px / 84px 84px 20px 20px',
          bgcolor: 'background.default',
          '& .row': { display: 'flex', gap: 0.5, justifyContent: 'center', alignItems: 'center' },
          '& .cell': {
            flex: 'none',
            display: 'grid',
            placeContent: 'center',
            justifyItems: 'center',
            minWidth: 44,
            height: 44,
            p: 0,
            border: 0,
            background: 'none',
            color: 'text.primary',
            font: 'inherit',
            fontSize: 13,
            fontWeight: 600,
            lineHeight: 1.1,
          },
          '& button.cell:enabled': { cursor: 'pointer' },
          '& .cell.place': {
            border: 1.5,
            borderColor: 'primary.main',
            borderRadius: '10px 10px 6px 6px',
            bgcolor: 'background.paper',
          },
          '& .cell[aria-pressed="true"]': { boxShadow: `0 0 0 3px ${palette.secondary.main}` },
        })}
      >
        <Typography variant="caption" color="text.secondary" textAlign="center" mb={2.5}>
          {t('bow')}
        </Typography>
        {children}
      </Stack>
    </Box>
  );
}
