import { startServer } from '..';

void startServer({
  env: process.env,
  webRoot: `${process.env.SHIFTPAY_DATA}/web`,
  print: (line) => process.stderr.write(`${line}\n`),
}).then(({ url }) => process.stdout.write(url));
