import { readFileSync } from 'node:fs';

import { defaultSettings, newShift } from '@shiftpay/records';

import { dexieDisk, sqliteDisk, temporaryFolder } from './testing/storages';

const folder = temporaryFolder();
const NOW = 1_800_000_000;
const clock = () => NOW * 1000;
const shift = (id, start = NOW - 7200, more = {}) =>
  newShift({ id, workplaceId: 'job', start, end: start + 3600, ...more });
const shiftIds = (store) => store.contents.value.records.shifts.map(({ id }) => id).sort();

async function using(disk, work) {
  const store = await disk.open(clock);
  await work(store);
  await store.close();
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each([
  ['SQLite', () => sqliteDisk(folder)],
  ['Dexie', dexieDisk],
])('on %s', (_, newDisk) => {
  test('edits, deletions and an undo survive closing', async () => {
    const disk = newDisk();
    await using(disk, async (store) => {
      await store.save([shift('kept'), shift('gone'), shift('back')]);
      await store.save([
        shift('kept', undefined, { note: 'ערב \0 \ud83d "😀"' }),
        shift('gone', undefined, { deleted: true }),
      ]);
      const undo = await store.save([shift('back', undefined, { deleted: true }), shift('undone')]);
      await undo();
    });
    await using(disk, async (store) => {
      expect(shiftIds(store)).toEqual(['back', 'kept']);
      expect(await store.everyRecord()).toContainEqual(
        expect.objectContaining({ note: 'ערב \0 \ud83d "😀"', updatedAt: NOW * 1000 + 1 }),
      );
    });
  });

  test('one bad record refuses its whole batch', () =>
    using(newDisk(), async (store) => {
      await expect(
        store.save([shift('good'), shift('bad', NOW, { end: NOW - 1 })]),
      ).rejects.toThrow('endBeforeStart');
      expect(await store.everyRecord()).toEqual([]);
    }));

  test('launch loads recent shifts and what an old running clock needs, and the rest follows', async () => {
    const disk = newDisk();
    const daysAgo = (days) => NOW - days * 86_400;
    await using(disk, (store) =>
      store.save([
        shift('new'),
        shift('old', daysAgo(1000)),
        shift('near', daysAgo(202)),
        shift('running', daysAgo(200), { end: null }),
      ]),
    );
    await using(disk, async (store) => {
      expect(shiftIds(store)).toEqual(['near', 'new', 'running']);
      await store.whole();
      expect(shiftIds(store)).toEqual(['near', 'new', 'old', 'running']);
    });
  });

  test("a backup file's newer version wins, its older one loses, and a first choice yields to both", () =>
    using(newDisk(), async (store) => {
      await store.saveAsDefault({ ...defaultSettings, cityCode: '5000' });
      await store.save([
        shift('a', undefined, { note: 'mine' }),
        shift('b', undefined, { note: 'mine' }),
      ]);
      const file = [
        { ...defaultSettings, cityCode: '3000', updatedAt: 1 },
        shift('a', undefined, { note: 'older', updatedAt: 1 }),
        shift('b', undefined, { note: 'newer', updatedAt: NOW * 1000 + 5 }),
      ];
      expect([await store.restoreFile(file), await store.restoreFile(file)]).toEqual([2, 0]);
      expect(store.contents.value).toMatchObject({
        records: { settings: { cityCode: '3000' }, shifts: [{ note: 'mine' }, { note: 'newer' }] },
        copies: [{ record: { id: 'b', note: 'mine' } }],
      });
      await store.settleCopy(store.contents.value.copies[0], 'take');
      expect(store.contents.value).toMatchObject({
        records: { shifts: [{ note: 'mine' }, { note: 'mine' }] },
        copies: [],
      });
    }));

  test('a wipe leaves the language alone, and the store works on', () =>
    using(newDisk(), async (store) => {
      await store.setDevice({ language: 'en', owner: 'someone' });
      await store.save([shift('a')]);
      await store.wipe();
      expect(store.contents.value).toMatchObject({
        device: { language: 'en', owner: null },
        records: { shifts: [] },
      });
      await store.save([shift('a')]);
      expect(shiftIds(store)).toEqual(['a']);
    }));
});

test("a wipe leaves no text in the phone's files", async () => {
  const disk = sqliteDisk(folder);
  await using(disk, async (store) => {
    await store.save([shift('a', undefined, { note: 'private words' })]);
    await store.wipe();
    for (const path of [disk.path, `${disk.path}-wal`])
      expect(readFileSync(path, 'latin1')).not.toContain('private words');
  });
});

test('a record that fails its schema is set aside, and the rest open', async () => {
  const disk = sqliteDisk(folder);
  await using(disk, async (store) => {
    await store.save([shift('good'), shift('bad')]);
    disk.file.exec(
      `UPDATE "rows-0" SET data = json_set(data, '$.body.start', 'x') WHERE id = 'bad'`,
    );
  });
  await using(disk, (store) =>
    expect(store.contents.value).toMatchObject({
      unreadable: 1,
      records: { shifts: [{ id: 'good' }] },
    }),
  );
});

const many = Array.from({ length: 300 }, (_, index) =>
  shift(`new-${index}`, undefined, { updatedAt: 5 }),
);

test('a full disk refuses the whole write, and loses nothing', async () => {
  const disk = sqliteDisk(folder);
  await using(disk, async (store) => {
    await store.save([shift('kept')]);
    disk.file.pragma(`max_page_count = ${disk.file.pragma('page_count', { simple: true }) + 5}`);
    await expect(store.save(many)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(shiftIds(store)).toEqual(['kept']);
  });
  await using(disk, (store) => expect(shiftIds(store)).toEqual(['kept']));
});

test.each([
  ['clocking in', (store) => store.save([shift('clock', NOW, { end: null })]), 3],
  ['importing', (store) => store.save(many), 302],
  ['restoring', (store) => store.restoreFile(many), 302],
  [
    'deleting',
    (store) => store.save(['a', 'b'].map((id) => shift(id, undefined, { deleted: true }))),
    0,
  ],
  ['wiping', (store) => store.wipe(), 0],
])('killed at any step of %s, all is as before or as after', async (_, act, after) => {
  for (let steps = 0, done = false; !done; steps++) {
    const disk = sqliteDisk(folder);
    await using(disk, async (store) => {
      await store.save([shift('a'), shift('b')]);
      let left = steps;
      disk.beforeStatement = () => {
        if (left-- <= 0) throw new Error('killed');
      };
      done = await act(store).then(
        () => true,
        () => false,
      );
      disk.beforeStatement = () => {};
    });
    await using(disk, (store) =>
      expect(done ? [after] : [2, after]).toContain(shiftIds(store).length),
    );
  }
});
