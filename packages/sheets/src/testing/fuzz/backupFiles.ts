import assert from 'node:assert/strict';

import { readBackupFile } from '../../backup/readBackupFile';
import { writeBackupFile } from '../../backup/writeBackupFile';
import { damaged } from '../arbitraries';
import { everyKind } from '../everyKind';
import { utf8 } from '../reading';
import { fuzz, huge } from './fuzzing';

async function main() {
  await fuzz(damaged(utf8(writeBackupFile(everyKind, new Date(0)))), 400, (file) => {
    const backup = readBackupFile(file);
    if (backup.ok) assert.deepEqual(backup.value.records, everyKind);
    else assert.match(backup.problem, /Backup$/);
  });

  for (const filler of ['[', '{},', '0,', '{"a":{"b":1234}},']) {
    const text = writeBackupFile([], new Date(0)).replace('[]', `[${huge(filler)}0]`);
    assert.deepEqual(readBackupFile(utf8(text)), { ok: false, problem: 'damagedBackup' });
  }
}

void main();
