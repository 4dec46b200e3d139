import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { deviceSetting } from '../platform/device-setting.ts';
import { type AppRole, type ColorName, type Colors, palettes, type Scheme, scenery, size } from './tokens.ts';

export interface Theme {
  role: AppRole;
  scheme: Scheme;
  colors: Colors;
  scenery: typeof scenery.light;
  controlHeight: number;
}

export type Tone = 'neutral' | 'info' | 'good' | 'warn' | 'bad';

/** The text and ground that say each tone, for badges, banners and toasts. */
export const tones: Record<Tone, { ink: ColorName; ground: ColorName }> = {
  neutral: { ink: 'quiet', ground: 'sunken' },
  info: { ink: 'action', ground: 'actionSoft' },
  good: { ink: 'good', ground: 'goodSoft' },
  warn: { ink: 'warn', ground: 'warnSoft' },
  bad: { ink: 'bad', ground: 'badSoft' },
};

function themesOf(role: AppRole): Record<Scheme, Theme> {
  const controlHeight = role === 'captain' ? size.captainControl : size.control;
  const themeOf = (scheme: Scheme): Theme => ({
    role,
    scheme,
    colors: palettes[role][scheme],
    scenery: scenery[scheme],
    controlHeight,
  });
  return { light: themeOf('light'), dark: themeOf('dark') };
}

const themes = { passenger: themesOf('passenger'), captain: themesOf('captain') };
const ThemeContext = createContext(themes.passenger.light);

export const themeSetting = deviceSetting('theme', ['light', 'dark', 'system'], 'system');

export function ThemeProvider({ app, children }: { app: AppRole; children: ReactNode }): ReactElement {
  const choice = themeSetting.useValue();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={themes[app][choice === 'system' ? system : choice]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A style sheet that depends on the theme, as a hook. It is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
