/**
 * Announces `work`, and adds a dot every few seconds to show that it goes on. All of it goes to
 * stderr, since programs read the stdout of `npm pack`.
 *
 * @param {string} title
 * @param {() => Promise<unknown>} work
 */
export async function withProgress(title, work) {
  const start = performance.now();
  process.stderr.write(`${title} ...`);
  const dots = setInterval(() => process.stderr.write('.'), 3000);
  try {
    await work();
    process.stderr.write(` ${((performance.now() - start) / 1000).toFixed(1)} s`);
  } finally {
    clearInterval(dots);
    process.stderr.write('\n');
  }
}
