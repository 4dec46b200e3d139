import type { ImportResult } from '@river-ferry/contract/office/imports';
import type { ReactNode } from 'react';
import { BooleanInput } from 'react-admin';
import { Panel, useLanguage } from '../../kit/index.ts';
import { RevisionList } from '../revisions/index.ts';
import type { Choices } from './choices.ts';
import { useTexts } from './texts.ts';

/** What a file does to the voyages that are already saved, and the operator's say in it. */
export function Effects({ preview, choices }: { preview: ImportResult; choices: Choices }): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const { revision, isEdition, soldCount, missingCount, removedCount, counts } = preview;
  const { addOnly, removeMissing } = choices;
  const hasVoyages = revision !== undefined && revision.voyages.length > 0;
  if (!hasVoyages && !addOnly) return null;
  const total = (count: number): { total: string } => ({ total: count.toLocaleString(language) });
  const replaces = isEdition && removedCount + counts.changed + counts.kept > 0;
  return (
    <Panel title={t('revision')} hint={isEdition ? t('edition') : undefined}>
      {(replaces || addOnly) && <BooleanInput source="addOnly" label={t('addOnly')} helperText={false} />}
      {soldCount > 0 && (
        <BooleanInput source="changeSold" label={t('changeSold', total(soldCount))} helperText={false} />
      )}
      {(missingCount > 0 || removeMissing) && (
        <BooleanInput source="removeMissing" label={t('removeMissing')} helperText={false} />
      )}
      {hasVoyages && <RevisionList revision={revision} />}
    </Panel>
  );
}
