import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('profile', {
  en: { title: 'Profile', theme: 'Theme', light: 'Light', dark: 'Dark', system: 'System', language: 'Language' },
  ru: { title: 'Профиль', theme: 'Тема', light: 'Светлая', dark: 'Тёмная', system: 'Системная', language: 'Язык' },
});
