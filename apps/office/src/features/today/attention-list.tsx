import { Alert, Stack } from '@mui/material';
import { listAttention } from '@river-ferry/contract/office/today';
import type { ReactNode } from 'react';
import { LoadedPages, Panel, usePages } from '../../kit/index.ts';
import { AttentionCard } from './attention-card.tsx';
import { useTexts } from './texts.ts';

export function AttentionList({ title }: { title?: string }): ReactNode {
  const t = useTexts();
  const pages = usePages(listAttention, { query: {} });
  return (
    <LoadedPages pages={pages}>
      {(items) =>
        items.length === 0 ? (
          <Alert severity="success" role="status">
            {t('allClear')}
          </Alert>
        ) : (
          <Panel title={title}>
            <Stack component="ul" gap={3} m={0} p={0} sx={{ listStyle: 'none' }}>
              {items.map((item) => (
                <AttentionCard key={item.id} item={item} />
              ))}
            </Stack>
          </Panel>
        )
      }
    </LoadedPages>
  );
}
