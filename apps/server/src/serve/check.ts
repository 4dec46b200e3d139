import { formats } from '@river-ferry/domain/format';
import { isoUtc } from '@river-ferry/domain/time';
import { FAULTS, type Fault, findFaults, type Period, reconcile } from '../features/checks/index.ts';
import type { Database } from '../infra/database/database.ts';
import { StartError } from '../infra/settings.ts';
import type { PaymentService } from '../providers/payments/payment-service.ts';
import { connect } from './database.ts';
import { DatabaseVariables, readVariables, YooKassaVariables } from './environment.ts';
import { createLog } from './log.ts';
import { openYooKassa } from './service.ts';

const NO_SUCH_TABLE = '42P01';

function describe(faults: Fault[]): string[] {
  return Object.entries(FAULTS).flatMap(([kind, meaning]) => {
    const found = faults
      .filter((fault) => fault.kind === kind)
      .map(({ id, facts }) => `  ${id} ${JSON.stringify(facts)}`);
    return found.length > 0 ? [`${kind}: ${meaning}`, ...found] : [];
  });
}

async function compare(database: Database, provider: PaymentService, period: Period): Promise<Fault[]> {
  const { faults, taken, givenBack, inFlight } = await reconcile(database, provider, period).catch((error: Error) => {
    throw new StartError(`Cannot compare with YooKassa: ${error.message}`);
  });
  const { money } = formats.en;
  console.log(`From ${isoUtc(period.from)} until ${isoUtc(period.until)}`);
  console.log(`YooKassa took ${money(taken)} and gave back ${money(givenBack)}. Not yet in the ledger: ${inFlight}.`);
  return faults;
}

/** Prints what is wrong and says whether all is well. It only reads, and needs no master key. */
export async function runCheck(environment: NodeJS.ProcessEnv, period?: Period): Promise<boolean> {
  const log = createLog('error');
  const withShop = period && readVariables(DatabaseVariables.extend(YooKassaVariables.shape), environment);
  const database = await connect(withShop ?? readVariables(DatabaseVariables, environment), log);
  try {
    const faults = await database.withConnection(findFaults).catch((error: { code?: string }) => {
      throw error.code === NO_SUCH_TABLE
        ? new StartError('The database in DATABASE_URL has no River Ferry data.')
        : error;
    });
    if (withShop) faults.push(...(await compare(database, openYooKassa(withShop, log), period)));
    console.log(
      [...describe(faults), faults.length > 0 ? `Faults found: ${faults.length}.` : 'No faults found.'].join('\n'),
    );
    return faults.length === 0;
  } finally {
    await database.close();
  }
}
