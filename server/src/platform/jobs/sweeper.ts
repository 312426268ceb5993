import { SECOND } from '@tresse/contract/durations';

import { currentTime } from '../clock';
import type { Services } from '../scope';
import type { Job } from './job';

const RETRY_AFTER = 5 * SECOND;

/** Runs each sweep when the process's clock says so, without one waiting for another. */
export class Sweeper {
  private readonly dueAt = new Map<Job, number>();
  private readonly running = new Map<Job, Promise<void>>();

  constructor(
    private readonly services: Services,
    private readonly jobs: readonly Job[],
  ) {}

  startDue(): void {
    const now = currentTime();
    for (const job of this.jobs) {
      if (!job.every || this.running.has(job)) continue;
      const wait = (this.dueAt.get(job) ?? 0) - now.getTime();
      // A wait longer than any that is set here means that the clock was put back.
      if (wait > 0 && wait <= Math.max(job.every, RETRY_AFTER)) continue;

      this.dueAt.set(job, now.getTime() + job.every);
      this.running.set(
        job,
        this.run(job, now).finally(() => this.running.delete(job)),
      );
    }
  }

  async finish(): Promise<void> {
    await Promise.all(this.running.values());
  }

  private async run(job: Job, now: Date): Promise<void> {
    const log = this.services.log.child({ job: job.name });
    try {
      await job.run({ ...this.services, log, now }, undefined as never);
    } catch (err) {
      log.error({ err }, 'a sweep failed');
      this.dueAt.set(job, currentTime().getTime() + RETRY_AFTER);
    }
  }
}
