import { Alert, Box, Stack } from '@mui/material';
import type { Finding } from '@river-ferry/contract/office/imports';
import type { ReactNode } from 'react';
import { Panel } from '../../kit/index.ts';
import { Paged } from '../revisions/index.ts';
import { useTexts } from './texts.ts';

interface FindingsProps {
  title: string;
  hint?: string;
  severity: 'error' | 'warning';
  findings: Finding[];
}

export function Findings({ title, hint, severity, findings }: FindingsProps): ReactNode {
  const t = useTexts();
  if (findings.length === 0) return null;
  return (
    <Panel title={title} hint={hint}>
      <Paged rows={findings} size={severity === 'error' ? 10 : 5}>
        {(page) => (
          <Stack component="ul" gap={1} m={0} p={0}>
            {page.map((finding) => {
              const { file, row, column, message } = finding;
              const place = [file, row && t('rowNumber', { row }), column].filter(Boolean).join(', ');
              return (
                <Alert key={findings.indexOf(finding)} component="li" role="listitem" severity={severity}>
                  {place && <Box component="b">{`${place}: `}</Box>}
                  {message}
                </Alert>
              );
            })}
          </Stack>
        )}
      </Paged>
    </Panel>
  );
}
