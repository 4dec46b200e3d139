import { Command } from 'commander';

export const serveCommand = new Command('serve')
  .description('Run the service for real, on PostgreSQL and behind a TLS proxy')
  .addHelpText(
    'after',
    '\nIts settings are environment variables: see docs/settings.md, or start it to learn what is missing.',
  )
  .action(async () => {
    const { runService } = await import('../serve/run.ts');
    await runService(process.env);
  });
