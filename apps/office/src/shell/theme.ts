import { alpha, createTheme, type Theme } from '@mui/material/styles';

const COLORS = {
  light: {
    ground: '#F5F8FA',
    card: '#FFFFFF',
    line: '#DCE5EC',
    outline: '#7B8E9D',
    text: '#10212E',
    quiet: '#4E6272',
    action: '#0B4F7C',
    onAction: '#FFFFFF',
    good: '#17703F',
    bad: '#B3261E',
    warn: '#7A4800',
  },
  dark: {
    ground: '#0C1720',
    card: '#15242F',
    line: '#273B49',
    outline: '#64798A',
    text: '#EAF1F6',
    quiet: '#9FB2C1',
    action: '#7DBDEB',
    onAction: '#0C1720',
    good: '#6FD39A',
    bad: '#FF9A90',
    warn: '#F7C173',
  },
};

/** The menu and the sign-in page stand on deep water in both themes. */
export const WATER = {
  deep: '#0A2F4A',
  wave: '#0B4F7C',
  text: '#EAF1F6',
  quiet: '#A9C4D8',
  accent: '#F2A33A',
  onAccent: '#10212E',
};

const TOUCH = 44;
/** Each of these would keep an empty line for its error. */
const INPUTS = ['Text', 'Number', 'Select', 'Autocomplete', 'Date', 'Boolean'];

function themeFor(mode: 'light' | 'dark'): Theme {
  const colors = COLORS[mode];
  const tone = (main: string): { main: string; contrastText: string } => ({ main, contrastText: colors.onAction });
  const alert = (main: string): object => ({
    color: colors.text,
    backgroundColor: alpha(main, 0.12),
    '& .MuiAlert-icon': { color: main },
  });
  return createTheme({
    palette: {
      mode,
      primary: tone(colors.action),
      info: tone(colors.action),
      secondary: { main: WATER.accent, contrastText: WATER.onAccent },
      success: tone(colors.good),
      error: tone(colors.bad),
      warning: tone(colors.warn),
      background: { default: colors.ground, paper: colors.card },
      text: { primary: colors.text, secondary: colors.quiet },
      divider: colors.line,
      action: { selected: alpha(colors.action, 0.14) },
    },
    shape: { borderRadius: 12 },
    typography: {
      fontFamily: 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif',
      h1: { fontSize: '1.625rem', fontWeight: 700, letterSpacing: '-0.02em', overflowWrap: 'anywhere' },
      h2: { fontSize: '1.125rem', fontWeight: 700, letterSpacing: '-0.01em' },
      h3: { fontSize: '1rem', fontWeight: 600 },
      body1: { fontSize: '0.9375rem' },
      button: { textTransform: 'none', fontWeight: 600 },
    },
    components: {
      ...Object.fromEntries(
        INPUTS.map((name) => [
          `Ra${name}Input`,
          { defaultProps: { helperText: false, ...(name === 'Select' && { margin: 'none' }) } },
        ]),
      ),
      MuiCssBaseline: {
        styleOverrides: {
          body: { fontVariantNumeric: 'tabular-nums' },
          ':focus-visible:not(input, textarea, [tabindex="-1"])': {
            outline: `2px solid ${WATER.accent} !important`,
            outlineOffset: 2,
          },
          '@media (prefers-reduced-motion: reduce)': { '*': { transition: 'none !important' } },
          '@media print': {
            '.no-print, .MuiSnackbar-root': { display: 'none !important' },
            ':root': { colorScheme: 'light' },
            'body, main, main :not(svg, svg *)': {
              color: '#000 !important',
              backgroundColor: 'transparent !important',
            },
          },
        },
      },
      MuiButtonBase: {
        defaultProps: { disableRipple: true },
        styleOverrides: { root: { '&:active': { opacity: 0.75 } } },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          root: { minHeight: TOUCH, paddingInline: 16 },
          startIcon: { '& svg': { width: 18, height: 18 } },
        },
      },
      MuiIconButton: {
        styleOverrides: {
          sizeMedium: { width: TOUCH, height: TOUCH, color: colors.quiet, '& svg': { width: 20, height: 20 } },
        },
      },
      MuiToggleButton: {
        styleOverrides: {
          root: {
            minHeight: TOUCH,
            minWidth: TOUCH,
            color: colors.quiet,
            '&.Mui-selected': { color: colors.action, backgroundColor: alpha(colors.action, 0.14) },
          },
        },
      },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' }, rounded: { borderRadius: 16 } } },
      MuiTextField: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
      MuiFormControl: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiOutlinedInput: {
        defaultProps: { notched: true },
        styleOverrides: {
          root: { minHeight: TOUCH, backgroundColor: colors.card },
          notchedOutline: { borderColor: colors.outline },
        },
      },
      MuiInputLabel: { defaultProps: { shrink: true } },
      MuiTableCell: {
        styleOverrides: {
          root: { padding: '10px 12px', borderColor: colors.line, 'tbody tr:last-of-type > &': { borderBottom: 0 } },
          alignRight: { '& .MuiButton-root': { whiteSpace: 'nowrap' } },
          head: { color: colors.quiet, fontSize: '0.8125rem', fontWeight: 600, lineHeight: 1.3 },
        },
      },
      MuiAlert: {
        styleOverrides: {
          root: { borderRadius: 12, alignItems: 'center' },
          standardInfo: alert(colors.action),
          standardSuccess: alert(colors.good),
          standardWarning: alert(WATER.accent),
          standardError: alert(colors.bad),
        },
      },
      MuiDialog: {
        styleOverrides: { paper: { margin: 16, width: 'calc(100% - 32px)', border: `1px solid ${colors.line}` } },
      },
      MuiDialogTitle: { styleOverrides: { root: { fontWeight: 700 } } },
      MuiDialogActions: { styleOverrides: { root: { padding: '12px 24px 20px', flexWrap: 'wrap' } } },
    },
  });
}

export const lightTheme = themeFor('light');
export const darkTheme = themeFor('dark');
