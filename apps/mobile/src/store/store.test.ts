import { readFileSync } from 'node:fs';

import { defaultSettings, newShift, newWorkplace } from '@shiftpay/records';

import { mergeFromServer } from './merge';
import { syncedRow } from './row';
import { bothStorages, killedAfter, sqliteDisk, temporaryFolder } from './testing/storages';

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

const many = Array.from({ length: 300 }, (_, index) =>
  shift(`new-${index}`, undefined, { updatedAt: 5 }),
);
const arrive = (store, doc) => store.rows.change([doc.id], () => ({ put: [syncedRow(doc)] }));

describe.each(bothStorages(folder))('on %s', (_, newDisk) => {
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

  test.each([0, NOW, 4_000_000_000])('every month loads with the clock at %d', async (time) => {
    const disk = newDisk();
    // Every twenty days from the first moment of 2013 to 2029.
    const years = Array.from({ length: 300 }, (_, step) =>
      shift(`s${step}`, 1_356_991_200 + step * 20 * 86_400),
    );
    await using(disk, (store) => store.save(years));
    const store = await disk.open(() => time * 1000);
    expect((await store.whole()).shifts).toHaveLength(300);
    await store.close();
  });

  test('a form left open keeps the version that arrived meanwhile, but not its own last save', () =>
    using(newDisk(), async (store) => {
      const opened = shift('a', undefined, { updatedAt: 5 });
      await arrive(store, opened);
      await arrive(store, { ...opened, updatedAt: 6, note: 'other phone' });
      await store.save([{ ...opened, note: 'first' }]);
      const undo = await store.save([{ ...opened, note: 'second' }]);
      await undo();
      expect(store.contents.value).toMatchObject({
        records: { shifts: [{ note: 'first' }] },
        copies: [{ record: { note: 'other phone' } }],
      });
    }));

  test('taking the copy of a shift brings back its deleted workplace', () =>
    using(newDisk(), async (store) => {
      const job = newWorkplace({
        id: 'job',
        name: 'Cafe',
        terms: [{ from: null, set: { hourlyRate: 4000 } }],
      });
      await store.save([job, shift('a')]);
      await store.restoreFile(
        [job, shift('a')].map((record) => ({ ...record, deleted: true, updatedAt: NOW * 2000 })),
      );
      const copy = store.contents.value.copies.find(({ record }) => record.id === 'a');
      await store.settleCopy(copy, 'take');
      expect(store.contents.value.records).toMatchObject({
        workplaces: [{ id: 'job' }],
        shifts: [{ id: 'a' }],
      });
    }));

  test('saving a shift renews only the shifts, and backing it up renews nothing', () =>
    using(newDisk(), async (store) => {
      const { workplaces } = store.contents.value.records;
      await store.save([shift('a')]);
      const saved = store.contents.value;
      expect(saved.records.workplaces).toBe(workplaces);
      await arrive(store, { ...saved.records.shifts[0] });
      expect(store.contents.value).toBe(saved);
    }));

  test('a first launch that fails at any step can be tried again', async () => {
    for (let steps = 0, killed = true; killed; steps++) {
      const disk = newDisk();
      const step = (disk.beforeStep = killedAfter(steps));
      await using(disk, () => {}).catch(() => {});
      ({ killed } = step);
      disk.beforeStep = () => {};
      await using(disk, async (store) => {
        await store.save([shift('a')]);
        expect(shiftIds(store)).toEqual(['a']);
      });
    }
  });

  const manyIds = many
    .map(({ id }) => id)
    .sort()
    .join();
  test.each([
    [
      'clocking in',
      (store) => store.save([shift('c', NOW, { end: null })]),
      'a,b running,c running',
    ],
    ['clocking out', (store) => store.save([shift('b')]), 'a,b'],
    ['importing', (store) => store.save(many), `a,b running,${manyIds}`],
    ['restoring', (store) => store.restoreFile(many), `a,b running,${manyIds}`],
    [
      'deleting',
      (store) => store.save(['a', 'b'].map((id) => shift(id, undefined, { deleted: true }))),
      '',
    ],
    ['wiping', (store) => store.wipe(), ''],
  ])(
    'killed at any step of %s, all is as before unless it was acknowledged',
    async (_, act, after) => {
      const summary = ({ contents }) =>
        contents.value.records.shifts
          .map(({ id, end }) => (end ? id : `${id} running`))
          .sort()
          .join();
      let steps = 0;
      for (let killed = true; killed; steps++) {
        const disk = newDisk();
        let expected;
        await using(disk, async (store) => {
          await store.save([shift('a'), shift('b', undefined, { end: null })]);
          disk.beforeStep = killedAfter(steps);
          expected = await act(store).then(
            () => after,
            () => 'a,b running',
          );
          ({ killed } = disk.beforeStep);
          disk.beforeStep = () => {};
          expect(summary(store)).toBe(expected);
        });
        await using(disk, (store) => expect(summary(store)).toBe(expected));
      }
      expect(steps).toBeGreaterThan(2);
    },
  );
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

test.each([
  ['fails its schema', `json_set(data, '$.body.start', 'x')`],
  ['is no longer JSON', 'substr(data, 1, 40)'],
])('a record that %s is set aside, the rest open, and a restore mends it', async (_, damaged) => {
  const disk = sqliteDisk(folder);
  await using(disk, async (store) => {
    await store.save([shift('good'), shift('bad')]);
    disk.file.exec(`UPDATE "rows-0" SET data = ${damaged} WHERE id = 'bad'`);
  });
  await using(disk, async (store) => {
    expect([store.contents.value.unreadable, shiftIds(store)]).toEqual([1, ['good']]);
    await store.restoreFile([shift('bad')]);
    expect([store.contents.value.unreadable, shiftIds(store)]).toEqual([0, ['bad', 'good']]);
  });
});

test("a later release's unsent edit is not overwritten by the version before it", () => {
  const old = shift('a', undefined, { updatedAt: 5 });
  const edited = {
    ...syncedRow(old),
    pending: 1,
    body: { ...old, schemaVersion: 2, updatedAt: 6 },
  };
  expect(mergeFromServer(edited, old, () => 'copy')).toEqual([]);
});

test("launch, a save and the search for unsent rows never scan the phone's table", async () => {
  const disk = sqliteDisk(folder);
  const plans = [];
  disk.beforeStep = (sql, values) =>
    /^SELECT.*rows-0/.test(sql) &&
    plans.push(disk.file.prepare(`EXPLAIN QUERY PLAN ${sql}`).get(values).detail.split(' ')[0]);
  await using(disk, async (store) => {
    await store.save([shift('a')]);
    await store.rows.find({ pending: { $eq: 1 } });
  });
  expect(new Set(plans)).toEqual(new Set(['SEARCH']));
});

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

test('launch writes nothing, so a full disk cannot lock the worker out', async () => {
  const disk = sqliteDisk(folder);
  await using(disk, (store) => store.save([shift('kept')]));
  disk.beforeStep = () => disk.file.pragma('query_only = ON');
  await using(disk, (store) => expect(shiftIds(store)).toEqual(['kept']));
});
