// Each command loads only what it needs, so that `--help` and short jobs start quickly.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { CommandError } from './problems.js';

const HELP = `Usage: hov-declare [COMMAND FILE]

With no command, it serves the API and the web app.

Commands:
  import-accounts FILE [--dry-run]
      Loads toll accounts from a CSV file with a row per transponder:
      account_number, name, email, active, good_standing, transponder_number,
      plate, plate_state. With --dry-run it only checks the file.
  check-crossings FILE
      Reads a CSV file with transponder_number and crossed_at, and writes its
      rows to standard output, adding hov, reference and problem.
  backup FILE
      Copies the SQLite database to a new file.

Options:
  -h, --help
  -v, --version

Commands take the server's settings from the environment, and are safe beside it.
The exit code is 0 if every row was read, 1 if some were not, and 2 if the
command could not do its job. The manual is docs/back-office.md.`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  'dry-run': { type: 'boolean' },
};
const COMMANDS = new Map([
  ['import-accounts', async () => (await import('./importAccounts.js')).importAccounts],
  ['check-crossings', async () => (await import('./checkCrossings.js')).checkCrossings],
  ['backup', async () => (await import('./backup.js')).backup],
]);
const EXIT = { done: 0, rowsUnread: 1, couldNotServe: 1, failed: 2 };

const misuse = (message) => new CommandError(`${message} See hov-declare --help.`);

function readVersion() {
  const manifest = new URL('../../../package.json', import.meta.url);
  return JSON.parse(readFileSync(manifest, 'utf8')).version;
}

// A fault in the set-up, the file or the system needs its message. A bug needs its stack.
async function explain(error) {
  const { SettingsError } = await import('../config.js');
  const isExpected = error instanceof SettingsError || error.code !== undefined;
  return isExpected ? error.message || error.code : error;
}

async function runCommand(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help || values.version) {
    console.log(values.help ? HELP : readVersion());
    return EXIT.done;
  }
  const [name = '', file, ...others] = positionals;
  const isDryRun = Boolean(values['dry-run']);
  if (!COMMANDS.has(name)) throw misuse(`There is no command "${name}".`);
  if (!file || others.length > 0) throw misuse(`${name} takes one file.`);
  if (isDryRun && name !== 'import-accounts') throw misuse(`${name} has no --dry-run.`);

  const command = await COMMANDS.get(name)();
  const problemCount = await command(file, { isDryRun });
  return problemCount > 0 ? EXIT.rowsUnread : EXIT.done;
}

async function serve() {
  try {
    const { readConfig } = await import('../config.js');
    const server = await import('../server.js');
    await server.serve(readConfig(process.env));
  } catch (error) {
    console.error('HOV Declare could not start.', await explain(error));
    process.exit(EXIT.couldNotServe);
  }
}

const flushed = (stream) => new Promise((resolve) => stream.write('', resolve));

/** Runs `hov-declare` with these arguments. */
export async function main(args) {
  if (args.length === 0) return serve();
  const outputs = [process.stdout, process.stderr];
  // A reader that leaves early, as `head` does, must not crash an import halfway.
  for (const output of outputs) output.on('error', () => {});
  const code = await runCommand(args).catch(async (error) => {
    if (error.code !== 'EPIPE') console.error('hov-declare:', await explain(error));
    return EXIT.failed;
  });
  await Promise.all(outputs.map(flushed));
  // A toll module may hold connections open, and has no way to be closed.
  process.exit(code);
}
