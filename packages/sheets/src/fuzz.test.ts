import { spawnSync } from 'node:child_process';

const HEAP_MEGABYTES = 384;
const TIME_LIMIT = 180_000;

// Each runs in a process of its own, since only a process's heap can be capped and a hang ended.
test.each(['typedValues', 'timesheets', 'backupFiles'])(
  'under a cap on time and memory, all %s get a result or a clear refusal',
  (name) => {
    const script = `${__dirname}/testing/fuzz/${name}.ts`;
    const args = [`--max-old-space-size=${HEAP_MEGABYTES}`, '--import', 'tsx', script];
    const { status, signal, stderr } = spawnSync(process.execPath, args, {
      timeout: TIME_LIMIT,
      encoding: 'utf8',
    });
    expect(status === 0 ? 'passed' : `${signal ?? status}: ${stderr}`).toBe('passed');
  },
);
