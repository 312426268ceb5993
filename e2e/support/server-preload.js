// Node loads this before the built server, which thus needs no back door for tests.
import { shiftClock } from './shift-clock.js';

shiftClock(Number(process.env.TEST_CLOCK_OFFSET_MS));

process.on('message', (offsetMs) => {
  shiftClock(Number(offsetMs));
  process.send?.('shifted');
});
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.channel?.unref();
