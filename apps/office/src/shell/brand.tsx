import { Box, Stack, Typography } from '@mui/material';
import { getReady } from '@river-ferry/contract/service';
import type { ReactNode } from 'react';
import { useRead } from '../kit/index.ts';
import { useTexts } from './texts.ts';
import { WATER } from './theme.ts';

export function Brand(): ReactNode {
  const t = useTexts();
  return (
    <Stack direction="row" gap={1.5} alignItems="center">
      <img src="/icon.svg" alt="" width={40} height={40} />
      <div>
        <Typography fontWeight={700} lineHeight={1.2}>
          River Ferry
        </Typography>
        <Typography variant="body2" color={WATER.quiet}>
          {t('office')}
        </Typography>
      </div>
    </Stack>
  );
}

/** Fills the foot of its positioned parent, behind the content. */
export function Waves({ height }: { height: number | string }): ReactNode {
  return (
    <Box
      component="svg"
      aria-hidden
      viewBox="0 0 400 100"
      preserveAspectRatio="none"
      sx={{ position: 'absolute', inset: 'auto 0 0', width: '100%', height, zIndex: -1, fill: WATER.wave }}
    >
      <path opacity={0.35} d="M0 14Q100-10 200 12T400 8V100H0Z" />
      <path opacity={0.5} d="M0 30Q90 52 200 34T400 40V100H0Z" />
    </Box>
  );
}

export function DemoMark(): ReactNode {
  const t = useTexts();
  if (useRead(getReady).data?.mode !== 'demo') return null;
  return (
    <Typography
      variant="body2"
      fontWeight={600}
      textAlign="center"
      px={2}
      py={0.25}
      bgcolor={WATER.accent}
      color={WATER.onAccent}
    >
      {t('demo')}
    </Typography>
  );
}
