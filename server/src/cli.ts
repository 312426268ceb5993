import { readDemoSettings, readSettings, type Settings } from './platform/config';
import { keepHeapSmall } from './platform/heap';
import { StartupError } from './platform/startup-error';

const HELP = `Tresse, a booking marketplace for Afro and natural hair

Usage: tresse COMMAND

  serve         Serve your marketplace: API, web app and jobs on one port
  demo          Serve a marketplace of fictional people, from its own data folder
  backup FILE   Write its data and photos to one zip file
  restore FILE  Load a backup into a database that holds no account
  --help        Show this

Settings are environment variables. The main ones:

  HOST, PORT           Where to listen (127.0.0.1, 3000)
  PUBLIC_URL           The base of every link (the listening address)
  DATA_DIR             The embedded database and the photos (./data)
  DATABASE_URL         A PostgreSQL server, in place of the embedded database
  SMTP_URL, MAIL_FROM  How mail is sent. Without them, sign-in codes are printed here
  CURATOR_EMAILS       Who approves stylists, separated by commas

docs/settings.md lists them all.`;

/** The job queue would wait minutes for a database that is away. */
const STOP_WITHIN_MS = 25_000;

const print = (line: string): void => void process.stdout.write(`${line}\n`);

async function main([command, ...operands]: string[]): Promise<void> {
  const asksForHelp = [command, ...operands].some((word) => word === '--help' || word === '-h');
  if (command === undefined || asksForHelp) return print(HELP);
  if (command === 'serve' && operands.length === 0) return serve(readSettings());
  if (command === 'demo' && operands.length === 0) return serve(readDemoSettings());
  if (command === 'backup' || command === 'restore') return transfer(command, operands);
  throw new StartupError(`Unknown command: ${[command, ...operands].join(' ')}. Try --help.`);
}

async function transfer(command: 'backup' | 'restore', [file, ...rest]: string[]): Promise<void> {
  if (!file || rest.length > 0) throw new StartupError(`Usage: tresse ${command} FILE`);
  const settings = readSettings();
  const { rows, jobs, photoFiles, lostPhotoFiles } =
    command === 'backup'
      ? await (await import('./backup/back-up')).backUp(settings, file)
      : await (await import('./backup/restore')).restore(settings, file);

  const contents = `${rows} rows, ${jobs} queued jobs and ${photoFiles} photo files`;
  print(command === 'backup' ? `Saved ${contents} to ${file}` : `Restored ${contents}`);
  if (lostPhotoFiles > 0) {
    console.error(
      `The backup lacks ${lostPhotoFiles} photo files, which the storage did not hold when it ` +
        'was made. Were DATA_DIR and S3_URL the same as the server’s?',
    );
    process.exitCode = 2;
  }
}

async function serve(settings: Settings): Promise<void> {
  print('Starting Tresse…');
  keepHeapSmall();
  // Loaded late, so that help and faulty settings are answered at once.
  const { startServer } = await import('./server');
  const seed = settings.demo ? (await import('./demo/seed')).seedDemo : undefined;
  const { url, services, stop } = await startServer(settings, { print, seed });

  stopOnSignal(stop);
  process.on('unhandledRejection', (err) => services.log.error({ err }, 'unhandled rejection'));

  print(`${settings.demo ? 'The Tresse demo' : 'Tresse'} is ready at ${url}`);
  if (settings.curatorEmails.length === 0) {
    print('Nobody can approve a stylist yet: set CURATOR_EMAILS to your mail address.');
  }
}

function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Not `once`: npm passes on the Ctrl-C that the terminal has already sent.
    process.on(signal, () => {
      if (isStopping) return;
      isStopping = true;
      setTimeout(fail, STOP_WITHIN_MS, 'Stopped with work under way. Its jobs will run again.');
      stop().then(() => process.exit(0), fail);
    });
  }
}

function fail(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

await main(process.argv.slice(2)).catch(fail);
