import { expect, test } from '@jest/globals';
import { rowStore } from '@/device/row-store';
import { removeRowsUnder } from '@/device/row-store-port';

const write = (prefix, changes) => rowStore.change(prefix, () => ({ replaces: false, changes }));

test("the phone's row store keeps any text, changes rows together, and keeps prefixes apart", async () => {
  const odd = ['a/crème "🥛"', '{"text":"line\\n\'; --"}'];
  await Promise.all([
    write('a/', [['a/', 'head'], odd, ['a/gone', '1']]),
    write('a.second/', [['a.second/x', '2']]),
    write('a0/', [['a0/x', '3']]),
  ]);
  await rowStore.change('a/', (head) => ({
    replaces: false,
    changes: [
      ['a/', `${head} 2`],
      ['a/gone', null],
    ],
  }));
  // The second change cannot be stored, so the first must not be either.
  await expect(
    rowStore.change('a/', () => ({
      replaces: true,
      changes: [
        ['a/x', '1'],
        ['a/y', undefined],
      ],
    })),
  ).rejects.toBeDefined();
  expect(await rowStore.readUnder('a/')).toEqual([['a/', 'head 2'], odd]);

  await removeRowsUnder(rowStore, 'a/');
  expect(await Promise.all(['a/', 'a.second/', 'a0/'].map(rowStore.readUnder))).toEqual([
    [],
    [['a.second/x', '2']],
    [['a0/x', '3']],
  ]);
});
