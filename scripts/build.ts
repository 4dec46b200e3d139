// npm run build [-- TARGET…]
import { ALL_TARGETS, buildStale, parseTargets } from './support/builds.ts';

const named = parseTargets(process.argv.slice(2));
if (!(await buildStale(named.length > 0 ? named : ALL_TARGETS))) process.exitCode = 1;
