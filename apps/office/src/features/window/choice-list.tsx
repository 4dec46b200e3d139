import { Box, Radio, RadioGroup, Stack, Typography } from '@mui/material';
import { alpha } from '@mui/material/styles';
import { type ReactNode, useId } from 'react';

export interface Choice {
  value: string;
  title: ReactNode;
  note: ReactNode;
  end?: ReactNode;
}

interface ChoiceListProps {
  label: string;
  name: string;
  choices: Choice[];
  value: string | undefined;
  onChange(value: string): void;
  autoFocus?: boolean;
  /** Under the last choice. */
  children?: ReactNode;
}

/** Radio buttons drawn as rows: one Tab stop, and the arrows choose. */
export function ChoiceList({ label, name, choices, value, onChange, autoFocus, children }: ChoiceListProps): ReactNode {
  const id = useId();
  return (
    <Stack gap={1} minWidth={0}>
      <Typography variant="h3" id={id}>
        {label}
      </Typography>
      <Box
        height={{ sm: 290 }}
        maxHeight={290}
        overflow="auto"
        border={1}
        borderColor="divider"
        borderRadius={1}
        position="relative"
      >
        <RadioGroup aria-labelledby={id} name={name} value={value ?? ''} onChange={(_, chosen) => onChange(chosen)}>
          {choices.map((choice) => (
            <Stack
              key={choice.value}
              component="label"
              direction="row"
              alignItems="center"
              gap={0.5}
              sx={({ palette }) => ({
                py: 0.5,
                pr: 1.5,
                maxWidth: '100%',
                cursor: 'pointer',
                borderRadius: 1,
                '&:has(:checked)': { bgcolor: alpha(palette.primary.main, 0.1) },
                '&:has(:focus-visible)': { outline: `2px solid ${palette.secondary.main}`, outlineOffset: -2 },
              })}
            >
              <Radio value={choice.value} size="small" autoFocus={autoFocus && choice.value === value} />
              <Box flex={1} minWidth={0}>
                <Typography fontWeight={600} noWrap>
                  {choice.title}
                </Typography>
                <Typography variant="body2" color="text.secondary" noWrap>
                  {choice.note}
                </Typography>
              </Box>
              {choice.end && <Typography fontWeight={700}>{choice.end}</Typography>}
            </Stack>
          ))}
        </RadioGroup>
        {children}
      </Box>
    </Stack>
  );
}
