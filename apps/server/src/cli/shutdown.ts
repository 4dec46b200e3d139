const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const LOOK_EVERY_MS = 100;

/** Runs `stop` once on Ctrl-C or a termination signal, then exits. npm passes a Ctrl-C on, so it comes twice. */
export function stopOnSignal(stop: () => Promise<void>, patience = 20_000): void {
  let isStopping = false;
  async function stopAndExit(): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), patience);
    await stop();
    process.exit(0);
  }
  for (const signal of SIGNALS) process.on(signal, stopAndExit);

  // npm signals only the shell that it put between us, and some shells then die without passing the signal on.
  if (['start', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && stopAndExit(), LOOK_EVERY_MS).unref();
  }
}
