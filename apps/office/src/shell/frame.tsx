import { Box, Button, Drawer, IconButton, Stack, useMediaQuery } from '@mui/material';
import { Menu as MenuIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Admission } from './admission.tsx';
import { Brand, DemoMark } from './brand.tsx';
import { LateNews } from './late-news.tsx';
import { Menu } from './menu.tsx';
import { useDocumentLanguage } from './preferences.tsx';
import { useTexts } from './texts.ts';
import { WATER } from './theme.ts';

/** Everything behind the sign-in. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  useDocumentLanguage();
  return (
    <Admission>
      <Workspace>{children}</Workspace>
    </Admission>
  );
}

function Workspace({ children }: { children: ReactNode }): ReactNode {
  const t = useTexts();
  const isWide = useMediaQuery('(min-width: 1100px)', { noSsr: true });
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <Stack direction="row">
      <Button
        href="#page"
        variant="contained"
        className="no-print"
        sx={{ position: 'fixed', top: -100, left: 8, zIndex: 'tooltip', '&:focus': { top: 8 } }}
      >
        {t('skip')}
      </Button>
      {isWide ? (
        <Box className="no-print" position="sticky" top={0} height="100dvh">
          <Menu />
        </Box>
      ) : (
        <Drawer open={isOpen} onClose={close} slotProps={{ paper: { 'aria-label': t('menu') } }}>
          <Menu onChoose={close} />
        </Drawer>
      )}
      <Box flex={1} minWidth={0}>
        <header className="no-print">
          <DemoMark />
          {!isWide && (
            <Stack direction="row" gap={1} p={1} alignItems="center" bgcolor={WATER.deep} color={WATER.text}>
              <IconButton aria-label={t('menu')} onClick={() => setIsOpen(true)} sx={{ color: 'inherit' }}>
                <MenuIcon />
              </IconButton>
              <Brand />
            </Stack>
          )}
        </header>
        <Stack
          component="main"
          id="page"
          tabIndex={-1}
          gap={2}
          mx="auto"
          maxWidth={1320}
          sx={{ p: { xs: 2, md: 3.5 }, outline: 0, '@media print': { p: 0 } }}
        >
          <LateNews />
          {children}
        </Stack>
      </Box>
    </Stack>
  );
}
