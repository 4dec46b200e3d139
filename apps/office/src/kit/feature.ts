import type { LucideIcon } from 'lucide-react';
import { type ComponentType, createContext, useContext } from 'react';
import { useRoles } from './user.ts';

/** `cashier` admits operators too. */
export type Role = 'operator' | 'cashier' | 'admin';

export const MENU_SECTIONS = ['daily', 'planning', 'service'] as const;

export interface PageEntry {
  /** A router path, such as `/voyages/:id`. Of two pages on one path, a person gets the first that admits them. */
  path: string;
  roles: Role[];
  /** `lazy(() => import('./x-page.tsx'))` */
  component: ComponentType;
  menu?: { section: (typeof MENU_SECTIONS)[number]; order: number; icon: LucideIcon; label(): string };
}

export interface VoyagePanelProps {
  voyageId: string;
}

export interface LinePanelProps {
  lineId: string;
}

export interface SlotProps {
  voyage: VoyagePanelProps;
  line: LinePanelProps;
}

/** What a feature adds to the back office: the default export of `features/NAME/feature.ts`, found by its name. */
export interface OfficeFeature {
  pages?: PageEntry[];
  /** Shown to operators at the foot of another feature's page. */
  panels?: { [Slot in keyof SlotProps]?: ComponentType<SlotProps[Slot]> };
}

export function defineFeature(feature: OfficeFeature): OfficeFeature {
  return feature;
}

export const FeaturesContext = createContext<Record<string, OfficeFeature>>({});

/** The pages that the signed-in person may open. */
export function useOwnPages(): PageEntry[] {
  const roles = useRoles();
  return Object.values(useContext(FeaturesContext))
    .flatMap((feature) => feature.pages ?? [])
    .filter((page) => page.roles.some((role) => roles.includes(role)));
}
