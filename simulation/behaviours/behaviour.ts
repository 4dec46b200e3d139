import { sumOf } from '@river-ferry/domain/money';
import type { ListResource } from '../../apps/mobile/src/sync/resource.ts';
import type { TestVoyage } from '../../apps/server/src/testing/voyages.ts';
import type { Actor } from '../actor.ts';
import type { UnrulyBank } from '../bank.ts';
import type { ActionLog } from '../checks/actions.ts';
import type { Handset } from '../handset.ts';

/** What everyone may know without asking the server, as if from a poster or from each other. */
export interface Town {
  voyages: TestVoyage[];
  spareVesselId: string;
  /** Announced by their captains, who may not have reached the server yet. */
  sharedRideIds: string[];
  passengers: Handset[];
  crew: Handset[];
  bank: UnrulyBank;
  log: ActionLog;
}

export interface Behaviour<Who extends Actor> {
  name: string;
  /** Its odds against the others that are possible at the moment. */
  weight: number;
  /** What it could be done to, by what the actor sees. With nothing here it is not chosen. */
  choices(actor: Who, town: Town): readonly unknown[];
  act(actor: Who, choice: unknown, town: Town): Promise<unknown>;
}

/** A refusal or a lost answer may end `act` at any point. Any other error fails the run. */
export function behaviour<Choice, Who extends Actor = Handset>(
  name: string,
  weight: number,
  choices: (actor: Who, town: Town) => readonly Choice[],
  act: (actor: Who, choice: Choice, town: Town) => Promise<unknown>,
): Behaviour<Who> {
  return { name, weight, choices, act } as Behaviour<Who>;
}

/** Keeps a rare behaviour rare when little else is possible. */
const IDLE_WEIGHT = 6;

export const always = (): readonly null[] => [null];

/** The choices among what a phone shows of a list. */
export function rowsOf<Row>(list: ListResource<Row>, holds: (row: Row) => boolean): (phone: Handset) => Row[] {
  return (phone) => phone.sees(list).filter(holds);
}

export function takeTurn<Who extends Actor>(actor: Who, behaviours: readonly Behaviour<Who>[], town: Town): void {
  const possible = behaviours.filter(({ choices }) => choices(actor, town).length > 0);
  if (actor.dice.below(IDLE_WEIGHT + sumOf(possible, ({ weight }) => weight)) < IDLE_WEIGHT) return;
  const { name, choices, act } = actor.dice.pickByWeight(possible);
  actor.attempt(name, () => act(actor, actor.dice.pick(choices(actor, town)), town));
}
