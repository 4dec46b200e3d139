import { Box, Button, IconButton, Stack, Typography } from '@mui/material';
import { getReady } from '@river-ferry/contract/service';
import { Languages, Moon, Sun } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { useLocaleState, useTheme } from 'react-admin';
import { useLanguage, useRead } from '../kit/index.ts';
import { mayDiscardForms } from '../kit/save-form.tsx';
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

export function Preferences(): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const other = language === 'ru' ? 'en' : 'ru';
  const [, setLanguage] = useLocaleState();
  const [theme, setTheme] = useTheme();
  const isDark = theme === 'dark';
  return (
    <>
      <Button
        color="inherit"
        lang={other}
        startIcon={<Languages />}
        onClick={() => mayDiscardForms() && setLanguage(other)}
      >
        {t('otherLanguage')}
      </Button>
      <IconButton
        aria-label={t(isDark ? 'lightTheme' : 'darkTheme')}
        onClick={() => setTheme(isDark ? 'light' : 'dark')}
        sx={{ color: 'inherit' }}
      >
        {isDark ? <Sun /> : <Moon />}
      </IconButton>
    </>
  );
}

export function useDocumentLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}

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
