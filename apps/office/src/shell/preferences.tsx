import { Button, IconButton } from '@mui/material';
import { Languages, Moon, Sun } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { useLocaleState, useTheme } from 'react-admin';
import { useLanguage } from '../kit/index.ts';
import { mayDiscardForms } from '../kit/save-form.tsx';
import { useTexts } from './texts.ts';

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
