#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { demoCommand } from './cli/demo.ts';
import { StartError } from './infra/settings.ts';

const program = new Command('river-ferry')
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demoCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}
