import { type ComponentType, type ReactNode, Suspense, useContext } from 'react';
import { FeaturesContext, type SlotProps } from './feature.ts';

/** The panels that other features add to a page. */
export function Panels<Slot extends keyof SlotProps>({
  slot,
  props,
}: {
  slot: Slot;
  props: SlotProps[Slot];
}): ReactNode {
  return Object.entries(useContext(FeaturesContext)).map(([name, feature]) => {
    const Added = feature.panels?.[slot] as ComponentType<object> | undefined;
    return <Suspense key={name}>{Added && <Added {...props} />}</Suspense>;
  });
}
