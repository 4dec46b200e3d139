import { keepOnVoyage, listVoyageKeeps, recallKeep, type VoyageKeep } from '@river-ferry/contract/office/keeps';
import { asLatin } from '@river-ferry/domain/look-alikes';
import { SECOND } from '@river-ferry/domain/time';
import type { ReactNode } from 'react';
import { Badge, useCommand, useRead, type VoyagePanelProps } from '../../kit/index.ts';
import { KeepPanel } from './keep-panel.tsx';
import { LostPhone } from './lost-phone.tsx';
import { useTexts } from './texts.ts';

const TONES = { waiting: 'warning', kept: 'success', recalled: 'warning', returned: 'neutral' } as const;

function StateBadge({ state, isOnPhone }: VoyageKeep): ReactNode {
  const shown = state === 'kept' && !isOnPhone ? 'waiting' : state;
  return <Badge tone={TONES[shown]} label={useTexts()(shown)} />;
}

export default function VoyageKeeps({ voyageId: id }: VoyagePanelProps): ReactNode {
  const t = useTexts();
  const keep = useCommand(keepOnVoyage);
  const recall = useCommand(recallKeep);
  return (
    <KeepPanel
      namesPlaces
      hint={t('voyageHint')}
      query={useRead(listVoyageKeeps, { params: { id } }, { refetchInterval: 5 * SECOND })}
      columns={[
        { title: t('unsold'), cell: ({ unsold }) => unsold.join(', ') || '—' },
        { title: t('state'), cell: (row) => <StateBadge {...row} /> },
      ]}
      mayRecall={({ state }) => state === 'kept'}
      otherAction={(row) => row.isOnPhone && row.state !== 'returned' && <LostPhone keep={row} />}
      onKeep={({ placeIds: typed, ...wish }, shown) => {
        const placeIds = asLatin(typed?.toUpperCase() ?? '').match(/[^\s,;]+/g) ?? [];
        return keep.mutateAsync({ params: { id }, body: { ...wish, placeIds }, shown });
      }}
      onRecall={(row) => recall.mutateAsync({ params: { id: row.id }, body: {} })}
    />
  );
}
