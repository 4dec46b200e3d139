import { Box, Link, Paper, TextField, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import { getPhoto } from '@river-ferry/contract/photos';
import { formatPhone } from '@river-ferry/domain/phone';
import { isoWithOffset } from '@river-ferry/domain/time';
import { useQuery } from '@tanstack/react-query';
import { ImageOff } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { AutocompleteInput, required } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { api } from './api.ts';
import { useFormat } from './i18n.ts';

const TYPING_PAUSE = 300;
const ZONES = Intl.supportedValuesOf('timeZone');

export function onOwnClock(time: string): string {
  return isoWithOffset(Date.parse(time), -new Date(time).getTimezoneOffset());
}

/** A time that belongs to no pier, on this browser's clock. */
export function Moment({ at }: { at: string }): ReactNode {
  const format = useFormat();
  const local = onOwnClock(at);
  return <time dateTime={at}>{`${format.date(local, 'full')}, ${format.time(local)}`}</time>;
}

export function PhoneLink({ phone }: { phone: string | null }): ReactNode {
  return (
    phone && (
      <Link href={`tel:${phone}`} whiteSpace="nowrap" display="inline-block">
        {formatPhone(phone)}
      </Link>
    )
  );
}

/** Names and values. One with no value is left out. */
export function Facts({ of }: { of: [name: string, value: ReactNode][] }): ReactNode {
  return (
    <Box component="dl" m={0} display="grid" gap={2} gridTemplateColumns="repeat(auto-fill, minmax(190px, 1fr))">
      {of
        .filter(([, value]) => value || value === 0)
        .map(([name, value]) => (
          <div key={name}>
            <Typography component="dt" variant="body2" color="text.secondary">
              {name}
            </Typography>
            <Typography component="dd" sx={{ overflowWrap: 'anywhere' }}>
              {value}
            </Typography>
          </div>
        ))}
    </Box>
  );
}

/** A page's headline figures. */
export function Figures({ of }: { of: [name: string, value: string | number][] }): ReactNode {
  return (
    <Box component="dl" m={0} display="grid" gap={1.5} gridTemplateColumns="repeat(auto-fit, minmax(136px, 1fr))">
      {of.map(([name, value]) => (
        <Paper key={name} variant="outlined" sx={{ p: 2 }}>
          <Typography component="dt" variant="body2" color="text.secondary">
            {name}
          </Typography>
          <Typography component="dd" fontSize={{ xs: '1.125rem', sm: '1.5rem' }} fontWeight={700}>
            {value}
          </Typography>
        </Paper>
      ))}
    </Box>
  );
}

interface SwitchProps<Value extends string> {
  label: string;
  value: Value;
  choices: [Value, string][];
  onChange(value: Value): void;
}

export function Segments<Value extends string>({ label, value, choices, onChange }: SwitchProps<Value>): ReactNode {
  return (
    <ToggleButtonGroup
      exclusive
      aria-label={label}
      value={value}
      onChange={(_, chosen: Value | null) => chosen !== null && onChange(chosen)}
      sx={{ flexWrap: 'wrap' }}
    >
      {choices.map(([id, name]) => (
        <ToggleButton key={id} value={id}>
          {name}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}

/** Reports what is typed once the typing pauses. */
export function SearchField(props: { label: string; initial?: string; onSearch(text: string): void }): ReactNode {
  const { label, initial = '', onSearch } = props;
  const [text, setText] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.replace(/\s+/g, ' ').trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <TextField
      type="search"
      label={label}
      value={text}
      onChange={(event) => setText(event.target.value)}
      autoComplete="off"
      slotProps={{ htmlInput: { maxLength: 100 } }}
    />
  );
}

export function ZoneInput(input: { source: string; label: string; helperText?: string }): ReactNode {
  const current: string | null = useWatch({ name: input.source });
  // A feed may name a zone by an alias that the browser doesn't list.
  const zones = !current || ZONES.includes(current) ? ZONES : [current, ...ZONES];
  const choices = zones.map((id) => ({ id, name: id }));
  return <AutocompleteInput {...input} choices={choices} translateChoice={false} autoHighlight validate={required()} />;
}

/** An uploaded picture, fetched here because the request needs the token. */
export function Photo({ id, alt, width }: { id: string | null; alt: string; width: number }): ReactNode {
  const { data } = useQuery({
    queryKey: ['photo', id],
    queryFn: () => (id ? api(getPhoto, { params: { id } }) : null),
    staleTime: Infinity,
  });
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    const made = data ? URL.createObjectURL(new Blob([data.bytes as BlobPart], { type: data.contentType })) : null;
    setUrl(made);
    return () => void (made && URL.revokeObjectURL(made));
  }, [data]);
  const frame = { width, maxWidth: '100%', aspectRatio: '4 / 3', borderRadius: 1, bgcolor: 'background.default' };
  return url ? (
    <Box component="img" src={url} alt={alt} sx={{ ...frame, display: 'block', objectFit: 'contain' }} />
  ) : (
    <Box sx={{ ...frame, display: 'grid', placeItems: 'center', color: 'text.secondary' }}>
      <ImageOff strokeWidth={1.5} />
    </Box>
  );
}
