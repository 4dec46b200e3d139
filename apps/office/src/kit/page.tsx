import { Box, Chip, IconButton, Paper, Stack, Typography } from '@mui/material';
import { alpha } from '@mui/material/styles';
import { ArrowLeft } from 'lucide-react';
import { type ReactNode, useEffect, useId } from 'react';
import { Link } from 'react-router-dom';
import { useKitTexts } from './texts.ts';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** The path of the list that this page belongs to. */
  back?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** Anything with the class `no-print` is left off paper, as are the menu and a page's actions. */
export function Page({ title, subtitle, back, actions, children }: PageProps): ReactNode {
  const t = useKitTexts();
  useEffect(() => {
    document.title = `${title} · River Ferry`;
  }, [title]);
  return (
    <Stack gap={2.5}>
      <Stack direction="row" gap={1.5} alignItems="center" flexWrap="wrap">
        {back && (
          <IconButton component={Link} to={back} aria-label={t('back')} className="no-print" edge="start">
            <ArrowLeft />
          </IconButton>
        )}
        <Box flex="1 1 220px" minWidth={0}>
          <Typography variant="h1">{title}</Typography>
          {subtitle && (
            <Typography component="div" color="text.secondary" mt={0.5}>
              {subtitle}
            </Typography>
          )}
        </Box>
        <Stack direction="row" gap={1} flexWrap="wrap" className="no-print">
          {actions}
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}

interface PanelProps {
  title?: string;
  hint?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** A card. With a title it is a named region. */
export function Panel({ title, hint, actions, children }: PanelProps): ReactNode {
  const id = useId();
  return (
    <Paper
      component="section"
      variant="outlined"
      aria-labelledby={title && id}
      sx={{ p: { xs: 2, sm: 2.5 }, minWidth: 0 }}
    >
      <Stack gap={2}>
        {title && (
          <Stack direction="row" gap={1} alignItems="center" flexWrap="wrap">
            <Box flex="1 1 200px">
              <Typography variant="h2" id={id}>
                {title}
              </Typography>
              {hint && (
                <Typography variant="body2" color="text.secondary" mt={0.5}>
                  {hint}
                </Typography>
              )}
            </Box>
            {actions}
          </Stack>
        )}
        {children}
      </Stack>
    </Paper>
  );
}

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function Badge({ tone = 'neutral', label }: { tone?: Tone; label: string }): ReactNode {
  return (
    <Chip
      size="small"
      label={label}
      sx={({ palette }) => {
        const color = tone === 'neutral' ? palette.text.secondary : palette[tone].main;
        return { color, bgcolor: alpha(color, 0.1), fontWeight: 600 };
      }}
    />
  );
}
