import type { Command } from 'commander';

import type { Host } from './terminal';

const HELP = `
Settings, from the environment (docs/server.md has the rest):
  PORT           default 8080
  HOST           default 127.0.0.1
  SHIFTPAY_DATA  the data folder, default ~/.shiftpay
  DATABASE_URL   PostgreSQL, in place of SQLite
  SMTP_URL       for mailing sign-in codes

Examples:
  shiftpay serve
  PORT=3000 SHIFTPAY_DATA=./data shiftpay serve`;

export function addServeCommand(program: Command, host: Host): void {
  program
    .command('serve')
    .description('serve the web app and the backup API')
    .addHelpText('after', HELP)
    .action(async () => {
      const { startServer } = await import('@shiftpay/server');
      const print = (line: string) => host.err(`${line}\n`);
      const server = await startServer({ env: process.env, webRoot: host.webRoot, print });
      host.out(`Shiftpay is at ${server.url}\n`);
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
    });

  program
    .command('mark-restored')
    .description("after restoring the server's database, make every phone send its records again")
    .action(async () => {
      await (await import('@shiftpay/server')).markRestored(process.env);
      host.out('Each phone will send its records again when it next backs up.\n');
    });
}
