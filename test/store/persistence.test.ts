import { range } from 'd3-array';
import { generateDataset } from '../../benchmark/datasets';
import { createAppStore } from '../../src/store/createAppStore';
import { NewerVersionError } from '../../src/store/persistence/loadState';
import { studySaved } from '../../src/store/slices/studiesSlice';
import { replaceData, saveState } from '../../src/store/thunks/dataThunks';
import { deleteStudies } from '../../src/store/thunks/studyThunks';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { buildData, buildStudy } from '../support/builders';

async function launchStore(studies = []) {
  const platform = createFakePlatform(buildData({ studies }));
  return {
    platform,
    store: platform.store,
    appStore: await createAppStore(platform),
  };
}

async function loadStudies(platform) {
  return (await createAppStore(platform)).getState().studies;
}

function buildStudies(count) {
  return range(count).map(() => buildStudy());
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('writing', () => {
  test('an edit writes only the row of its document', async () => {
    const [study, otherStudy] = buildStudies(2);
    const { store, appStore } = await launchStore([study, otherStudy]);
    const setMany = jest.spyOn(store, 'setMany');

    appStore.dispatch(studySaved({ ...study, name: 'Renamed' }));
    await appStore.dispatch(saveState());

    expect(setMany.mock.calls.map(([rows]) => Object.keys(rows))).toEqual([
      [`0/studies/${study.id}`],
    ]);
  });

  test('edits within 250 ms are written together', async () => {
    const { store, appStore } = await launchStore();
    const setMany = jest.spyOn(store, 'setMany');

    appStore.dispatch(studySaved(buildStudy()));
    await jest.advanceTimersByTimeAsync(200);
    appStore.dispatch(studySaved(buildStudy()));
    await jest.advanceTimersByTimeAsync(300);

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('a slow write is not overtaken by a later one', async () => {
    const study = buildStudy();
    const { platform, store, appStore } = await launchStore([study]);
    const setMany = store.setMany.bind(store);
    jest
      .spyOn(store, 'setMany')
      .mockImplementationOnce(rows =>
        new Promise(resolve => setTimeout(resolve, 5_000)).then(() =>
          setMany(rows),
        ),
      );

    for (const name of ['First', 'Second']) {
      appStore.dispatch(studySaved({ ...study, name }));
      await jest.advanceTimersByTimeAsync(300);
    }
    await jest.advanceTimersByTimeAsync(5_000);

    expect((await loadStudies(platform))[study.id].name).toBe('Second');
  });

  test('the next write also stores what a failed write did not', async () => {
    const { platform, store, appStore } = await launchStore();
    store.remainingWriteCount = 0;
    appStore.dispatch(studySaved(buildStudy()));
    await appStore.dispatch(saveState());

    store.remainingWriteCount = Infinity;
    appStore.dispatch(studySaved(buildStudy()));
    await appStore.dispatch(saveState());

    expect(Object.keys(await loadStudies(platform))).toHaveLength(2);
  });

  test('the row of a deleted study is removed at the next launch', async () => {
    const study = buildStudy();
    const { platform, store, appStore } = await launchStore([study]);
    await appStore.dispatch(deleteStudies([study.id]));

    await (await createAppStore(platform)).dispatch(saveState());

    expect([...store.rows.keys()]).toEqual(['head', '0/settings']);
  });

  test('1,000 studies survive a restart on storage that refuses rows over 2 MB', async () => {
    const data = generateDataset(1_000, 20);
    const { platform, appStore } = await launchStore();

    await appStore.dispatch(replaceData(data));

    expect(
      JSON.stringify(await loadStudies(platform)) ===
        JSON.stringify(data.studies),
    ).toBe(true);
  });
});

describe('loading', () => {
  test.each([
    [
      'every read fails',
      store => (store.unreadableKeys = new Set(store.rows.keys())),
    ],
    [
      'every document read fails',
      store =>
        (store.unreadableKeys = new Set([...store.rows.keys()].slice(1))),
    ],
    ['the head row is damaged', store => store.rows.set('head', '{')],
    ['the head row is missing', store => store.rows.delete('head')],
  ])('nothing is overwritten if %s', async (_, damageStore) => {
    const platform = createFakePlatform(
      buildData({ studies: buildStudies(2) }),
    );
    damageStore(platform.store);
    const expected = new Map(platform.store.rows);

    await expect(createAppStore(platform)).rejects.toThrow();
    await jest.runAllTimersAsync();

    expect(platform.store.rows).toEqual(expected);
  });

  test('data from a newer version is refused', async () => {
    const platform = createFakePlatform();
    platform.store.rows.set('head', '{"schemaVersion":2}');

    await expect(createAppStore(platform)).rejects.toThrow(NewerVersionError);
  });

  test.each([
    ['cannot be read', (store, key) => store.unreadableKeys.add(key)],
    ['is no JSON', (store, key) => store.rows.set(key, '{"id":')],
    ['is no study', (store, key) => store.rows.set(key, '{}')],
  ])(
    'a document that %s is reported and the rest opens',
    async (_, damageRow) => {
      const [damagedStudy, study] = buildStudies(2);
      const platform = createFakePlatform(
        buildData({ studies: [damagedStudy, study] }),
      );
      damageRow(platform.store, `0/studies/${damagedStudy.id}`);

      const { studies, storageStatus } = (
        await createAppStore(platform)
      ).getState();

      expect(Object.keys(studies)).toEqual([study.id]);
      expect(storageStatus.unreadableRowCount).toBe(1);
    },
  );

  test('an unreadable row stays on disk even after a new generation', async () => {
    const platform = createFakePlatform(buildData());
    platform.store.rows.set('0/studies/unreadable', '{');
    await (
      await createAppStore(platform)
    ).dispatch(replaceData(buildData({ studies: buildStudies(250) })));

    await (await createAppStore(platform)).dispatch(saveState());

    expect(platform.store.rows.get('0/studies/unreadable')).toBe('{');
  });
});

describe.each([
  [5, 1],
  [260, 7],
])('a restore of %i studies', (studyCount, totalWriteCount) => {
  test.each(range(totalWriteCount + 1))(
    'killed after %i writes leaves the old data or the new, whole',
    async writeCount => {
      const { platform, store, appStore } = await launchStore(buildStudies(3));
      const oldStudies = appStore.getState().studies;
      const newData = buildData({ studies: buildStudies(studyCount) });
      store.remainingWriteCount = writeCount;

      await appStore.dispatch(replaceData(newData));

      expect(await loadStudies(platform)).toEqual(
        writeCount < totalWriteCount ? oldStudies : newData.studies,
      );
    },
  );
});

test('no row of a failed restore appears after a later restore', async () => {
  const { platform, store, appStore } = await launchStore();
  store.remainingWriteCount = 2;
  await appStore.dispatch(
    replaceData(buildData({ studies: buildStudies(260) })),
  );
  store.remainingWriteCount = Infinity;
  const data = buildData({ studies: buildStudies(260) });

  await appStore.dispatch(replaceData(data));

  expect(await loadStudies(platform)).toEqual(data.studies);
});
