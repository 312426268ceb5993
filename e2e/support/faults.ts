import type { BrowserContext } from '@playwright/test';

/** Adds to `faults` each uncaught error, breach of the content policy and request to another host. */
export function watchForFaults(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (failure) => faults.push(failure.error().stack ?? `${failure.error()}`));
  context.on('console', (message) => {
    if (/Content.Security.Policy/.test(message.text())) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname)) {
      faults.push(`Request to an outside host: ${request.url()}`);
    }
  });
}
