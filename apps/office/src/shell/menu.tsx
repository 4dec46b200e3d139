import { Box, ButtonBase, IconButton, Stack, Typography } from '@mui/material';
import { formatPhone } from '@river-ferry/domain/phone';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLogout } from 'react-admin';
import { NavLink } from 'react-router-dom';
import { MENU_SECTIONS, type PageEntry, useOwnPages } from '../kit/feature.ts';
import { useUser } from '../kit/index.ts';
import { mayDiscardForms } from '../kit/save-form.tsx';
import { Brand, Waves } from './brand.tsx';
import { Preferences } from './preferences.tsx';
import { useTexts } from './texts.ts';
import { WATER } from './theme.ts';

type Entry = NonNullable<PageEntry['menu']> & { path: string };

const MENU_WIDTH = 244;

export function useMenu(): { section: Entry['section']; entries: Entry[] }[] {
  const entries = useOwnPages()
    .filter((page, index, pages) => pages.findIndex(({ path }) => path === page.path) === index)
    .flatMap(({ path, menu }) => (menu ? [{ ...menu, path }] : []))
    .sort((a, b) => a.order - b.order);
  return MENU_SECTIONS.map((section) => ({
    section,
    entries: entries.filter((entry) => entry.section === section),
  })).filter((group) => group.entries.length > 0);
}

const LINK = {
  justifyContent: 'start',
  gap: 1.5,
  px: 1.5,
  minHeight: 44,
  borderRadius: 1,
  typography: 'body1',
  '& svg': { flex: 'none', color: WATER.quiet },
  '&:hover, &.active': { bgcolor: WATER.wave },
  '&.active': { fontWeight: 600, '& svg': { color: WATER.accent } },
};

export function Menu({ onChoose }: { onChoose?: () => void }): ReactNode {
  const t = useTexts();
  const logout = useLogout();
  const { name, phone, staff, isAdmin } = useUser();
  const roles = [staff && t(staff.role), isAdmin && t('admin')].filter(Boolean);
  return (
    <Stack
      component="nav"
      aria-label={t('menu')}
      width={MENU_WIDTH}
      height="100%"
      bgcolor={WATER.deep}
      color={WATER.text}
      position="relative"
      zIndex={0}
    >
      <Box p={2.5} pb={1}>
        <Brand />
      </Box>
      <Box flex={1} px={1.5} overflow="auto">
        {useMenu().map(({ section, entries }) => (
          <Stack key={section} mt={1.5}>
            <Typography variant="caption" px={1.5} py={0.5} color={WATER.quiet}>
              {t(section)}
            </Typography>
            {entries.map(({ path, icon: Icon, label }) => (
              <ButtonBase key={path} component={NavLink} to={path} end={path === '/'} onClick={onChoose} sx={LINK}>
                <Icon size={20} />
                {label()}
              </ButtonBase>
            ))}
          </Stack>
        ))}
      </Box>
      <Box px={3} pt={2}>
        <Typography fontWeight={600} noWrap>
          {name ?? formatPhone(phone)}
        </Typography>
        <Typography variant="body2" color={WATER.quiet}>
          {roles.join(', ')}
        </Typography>
      </Box>
      <Stack direction="row" justifyContent="space-between" p={1}>
        <Preferences />
        <IconButton
          aria-label={t('signOut')}
          onClick={() => mayDiscardForms() && logout(undefined, undefined, false)}
          sx={{ color: 'inherit' }}
        >
          <LogOut />
        </IconButton>
      </Stack>
      <Waves height={150} />
    </Stack>
  );
}
