import { Socket } from 'node:net';

/**
 * Sends all that is written in one turn of the event loop as one packet. The driver corks its socket for each
 * statement; left at that, a pipeline of six costs six system calls and wakes PostgreSQL six times.
 */
export class GatheringSocket extends Socket {
  private isGathering = false;

  override cork(): void {
    super.cork();
    if (this.isGathering) return;
    this.isGathering = true;
    super.cork();
    process.nextTick(() => {
      this.isGathering = false;
      this.uncork();
    });
  }
}
