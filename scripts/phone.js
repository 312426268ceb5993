// Serves the demo on the local network, then starts Expo, whose QR code opens the app against it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
if (!host) {
  console.error('This computer is on no local network. Join the same Wi-Fi as the phone.');
  process.exit(1);
}
const url = `http://${host}:${process.env.PORT ?? 3000}`;

const demo = spawn(process.execPath, ['bin/tresse.js', 'demo'], {
  env: { ...process.env, HOST: host, PUBLIC_URL: url },
  // The keyboard is left to Expo.
  stdio: ['ignore', 'pipe', 'inherit'],
});
demo.on('exit', (status) => process.exit(status ?? 1));
process.on('exit', () => demo.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => demo.kill());
demo.stdout.pipe(process.stdout);

// Expo starts last, so that its QR code stays on the screen.
for (let printed = ''; !printed.includes('is ready at');)
  printed += await once(demo.stdout, 'data');

const expoCli = createRequire(import.meta.resolve('../app/package.json')).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  cwd: 'app',
  env: { ...process.env, EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
});
expo.on('exit', () => demo.kill());
process.on('exit', () => expo.kill());
