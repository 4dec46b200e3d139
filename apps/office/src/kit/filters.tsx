import { TextField, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { type ReactNode, useEffect, useState } from 'react';
import { useSettled } from './use-settled.ts';

const TYPING_PAUSE = 300;

interface SegmentsProps<Value extends string> {
  label: string;
  value: Value;
  choices: [Value, string][];
  onChange(value: Value): void;
}

export function Segments<Value extends string>({ label, value, choices, onChange }: SegmentsProps<Value>): ReactNode {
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
  const settled = useSettled(text.replace(/\s+/g, ' ').trim(), TYPING_PAUSE);
  useEffect(() => onSearch(settled), [settled, onSearch]);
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
