import { endLineKeep, keepOnLine, listLineKeeps } from '@river-ferry/contract/office/keeps';
import type { ReactNode } from 'react';
import { Badge, type LinePanelProps, useCommand, useRead, useWrite } from '../../kit/index.ts';
import { KeepPanel } from './keep-panel.tsx';
import { useTexts } from './texts.ts';

export default function LineKeeps({ lineId: id }: LinePanelProps): ReactNode {
  const t = useTexts();
  const keep = useCommand(keepOnLine);
  const end = useWrite(endLineKeep);
  return (
    <KeepPanel
      hint={t('lineHint')}
      query={useRead(listLineKeeps, { params: { id } })}
      columns={[
        {
          title: t('voyages'),
          cell: ({ voyages, shortVoyages: count }) => (
            <>
              {voyages} {count > 0 && <Badge tone="warning" label={t('short', { count })} />}
            </>
          ),
        },
      ]}
      mayRecall={() => true}
      onKeep={({ userId, from, to, count }, shown) =>
        keep.mutateAsync({ params: { id }, body: { userId, from, to, count }, shown })
      }
      onRecall={(row) => end.mutateAsync({ params: { id: row.id } })}
    />
  );
}
