import { Box, Button, Drawer, IconButton, Stack, Typography, useMediaQuery } from '@mui/material';
import { getMe } from '@river-ferry/contract/accounts';
import { formatPhone } from '@river-ferry/domain/phone';
import { Menu as MenuIcon } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { useLogout } from 'react-admin';
import { sessionEvents, sessionToken } from '../kit/api.ts';
import { Loaded, useRead } from '../kit/index.ts';
import { rolesOf, UserContext } from '../kit/user.ts';
import { Brand, DemoMark } from './brand.tsx';
import { Gate } from './gate.tsx';
import { LateNews } from './late-news.tsx';
import { Menu } from './menu.tsx';
import { useDocumentLanguage } from './preferences.tsx';
import { useTexts } from './texts.ts';
import { WATER } from './theme.ts';

/** Everything behind the sign-in. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const t = useTexts();
  const me = useRead(getMe);
  const logout = useLogout();
  useDocumentLanguage();
  useEffect(() => {
    const leave = (): void => void (sessionToken.get() && logout());
    sessionEvents.addEventListener('ended', leave);
    return () => sessionEvents.removeEventListener('ended', leave);
  }, [logout]);

  if (!me.data) {
    return (
      <Box component="main" p={3}>
        <Loaded query={me}>{() => null}</Loaded>
      </Box>
    );
  }
  if (rolesOf(me.data).length === 0) {
    return (
      <Gate title={t('noRole')}>
        <Typography>{t('noRoleHint', { phone: formatPhone(me.data.phone) })}</Typography>
        <Button variant="contained" loading={me.isFetching} onClick={() => me.refetch()}>
          {t('checkAgain')}
        </Button>
        <Button onClick={() => logout(undefined, undefined, false)}>{t('signOut')}</Button>
      </Gate>
    );
  }
  return (
    <UserContext value={me.data}>
      <Workspace>{children}</Workspace>
    </UserContext>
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
