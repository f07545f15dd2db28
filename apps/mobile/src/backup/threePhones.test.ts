import { engines } from '../../../server/src/testing/servers';
import { dexieDisk } from '../store/testing/storages';
import { losingReplies, offline, online } from './testing/phone';
import { START, shift, world } from './testing/world';

describe.each(engines)('three phones on %s', (engine) => {
  test.each([1, 2, 3, 4, 5, 6])(
    'converge, and lose no edit without a copy (seed %d)',
    async (seed) => {
      let state = seed * 7919;
      const below = (limit) =>
        Math.floor(((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647) * limit);
      const { newPhone, restored } = await world(engine);
      const phones = [await newPhone(), await newPhone(), await newPhone({ disk: dexieDisk() })];
      const [made, replaced, delayed] = [new Set(), new Set(), []];
      const late = (send) => offline(delayed.push(send));
      let tick = 0;

      for (let step = 0; step < 160; step++) {
        const phone = phones[below(3)];
        // Stamps come in bursts of equal ones, from clocks that are an hour apart.
        const skew = (below(3) - 1) * 3_600_000;
        phone.clock = () => START * 1000 + skew + Math.floor(tick++ / 7);
        const edit = async () => {
          const id = `s${below(9)}`;
          const note = `edit ${made.size}`;
          const old = (await phone.store.everyRecord()).find((record) => record.id === id);
          const deleted = below(6) === 0;
          await phone.store.save([shift(id, { note, deleted })]);
          made.add(note);
          replaced.add(old?.note).add(deleted && note);
        };
        const editInFlight = async (send) =>
          (await Promise.all([send(), below(3) === 0 && edit()]))[0];
        const action = below(10);
        if (action < 5) await edit();
        else if (action === 5) await phone.restart();
        else if (action === 6)
          await delayed
            .splice(below(delayed.length), 1)[0]?.()
            .catch(() => {});
        else {
          phone.network = (send) =>
            [online, online, editInFlight, editInFlight, offline, losingReplies, late][below(7)](
              send,
            );
          await phone.account.backUp().catch((error) => expect(error.message).toBe('unavailable'));
        }
      }

      for (const phone of [...phones, ...phones]) {
        phone.network = online;
        await phone.account.backUp();
      }
      const complete = await (await restored()).store.everyRecord();
      for (const phone of phones) expect(await phone.store.everyRecord()).toEqual(complete);
      const copies = phones.flatMap((phone) => phone.contents().copies.map(({ record }) => record));
      const kept = new Set([...complete, ...copies].map(({ note }) => note));
      expect([...made].filter((note) => !kept.has(note) && !replaced.has(note))).toEqual([]);
      expect(copies.length).toBeGreaterThan(0);
    },
  );
});
