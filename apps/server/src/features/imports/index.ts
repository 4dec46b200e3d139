import { exportGtfs, getImportTemplate, importTimetable } from '@river-ferry/contract/office/imports';
import { Mutex } from 'async-mutex';
import type { Feature } from '../../infra/feature.ts';
import { handle } from '../../infra/handlers.ts';
import { exportFeed } from './gtfs/export.ts';
import { importFile } from './import-file.ts';
import { templateFor } from './sheet/template.ts';

export { seedFeed } from './seed-feed.ts';

// A large feed takes a hundred megabytes while it is worked on, so a process works on one at a time.
const turn = new Mutex();

export const importsFeature: Feature = {
  endpoints: [
    handle(importTimetable, (app, call) => turn.runExclusive(() => importFile(app, call))),
    handle(getImportTemplate, (_, { caller, query }) => templateFor(query.language ?? caller.language, query.format)),
    handle(exportGtfs, (app, { caller }) =>
      turn.runExclusive(() => app.read((scope) => exportFeed(scope, caller.staff.carrierId))),
    ),
  ],
};
