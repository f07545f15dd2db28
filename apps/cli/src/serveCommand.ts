import type { Command } from 'commander';

import type { Host } from './terminal';

const HELP = `
Settings, from the environment:
  PORT           default 8080
  HOST           default 127.0.0.1

Examples:
  shiftpay serve
  PORT=3000 shiftpay serve`;

export function addServeCommand(program: Command, host: Host): void {
  program
    .command('serve')
    .description('serve the web app')
    .addHelpText('after', HELP)
    .action(async () => {
      const { startServer } = await import('@shiftpay/server');
      const server = await startServer({ env: process.env, webRoot: host.webRoot });
      host.out(`Shiftpay is at ${server.url}\n`);
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
    });
}
