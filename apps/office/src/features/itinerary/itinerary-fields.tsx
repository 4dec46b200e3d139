import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Panel, ReturnRuleInput, useFormat, useKitTexts, usePiers } from '../../kit/index.ts';
import { CallsEditor } from './calls-editor.tsx';
import { FareTable } from './fare-table.tsx';
import { useTexts } from './texts.ts';
import type { ItineraryValues } from './values.ts';

function FaresPanel(): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const piers = usePiers();
  const stops = useWatch<ItineraryValues, 'calls'>({ name: 'calls' }).map(({ key, pierId }, index) => {
    const pier = piers.find(({ id }) => id === pierId);
    return { key, name: pier ? format.name(pier) : t('stop', { number: index + 1 }) };
  });
  return (
    <Panel title={t('fares')} hint={t('faresHint')}>
      <FareTable stops={stops} />
    </Panel>
  );
}

/** Stops, fares and the return rule, for a form over `ItineraryValues`. `children` stand after the stops. */
export function ItineraryFields({ children }: { children?: ReactNode }): ReactNode {
  const kit = useKitTexts();
  return (
    <>
      <CallsEditor />
      {children}
      <FaresPanel />
      <Panel title={kit('returnRule')}>
        <ReturnRuleInput source="returnRule" />
      </Panel>
    </>
  );
}
