import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Brand, DemoMark, Waves } from './brand.tsx';
import { Preferences, useDocumentLanguage } from './preferences.tsx';
import { WATER } from './theme.ts';

/** One card on the water, for whoever is not yet inside. */
export function Gate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  useDocumentLanguage();
  return (
    <Stack component="main" minHeight="100dvh" bgcolor={WATER.deep} color={WATER.text} position="relative" zIndex={0}>
      <DemoMark />
      <Stack m="auto" p={2} gap={2.5} width="100%" maxWidth={440}>
        <Brand />
        <Stack gap={2} p={3} borderRadius="16px" bgcolor="background.paper" color="text.primary">
          <Typography variant="h1">{title}</Typography>
          {children}
        </Stack>
        <Stack direction="row" justifyContent="center">
          <Preferences />
        </Stack>
      </Stack>
      <Waves height="38%" />
    </Stack>
  );
}
