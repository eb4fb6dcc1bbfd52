import fc from 'fast-check';
import {getFilePaths} from 'store/records/loadRecords';
import {createDevices} from './support/createDevice';
import {createValueTracker, listValues, STEPS} from './support/randomSteps';
import {
  addOpening,
  addProject,
  listRecords,
  readContents,
} from './support/surveyData';

// For a longer search, set SYNC_RUN_COUNT and SYNC_SEED.
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 6);

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEPS).map(([name, {weight}]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.noBias(fc.nat(9999)),
});

async function syncUntilIdle(drive, devices) {
  devices.forEach(device => device.cloudModule.setOnline(true));
  let changeCount;
  let results;
  do {
    changeCount = drive.getChangeCount();
    results = [];
    for (const device of devices) {
      results.push(await device.sync());
    }
  } while (drive.getChangeCount() > changeCount);
  return results;
}

async function runScenario(steps) {
  const {drive, devices} = await createDevices(3);
  const projectId = await addProject(devices[0]);
  await addOpening(devices[0], projectId);
  await addOpening(devices[0], projectId);
  await syncUntilIdle(drive, devices);

  const tracker = createValueTracker();
  for (const {name, deviceIndex, choice} of steps) {
    const device = devices[deviceIndex];
    device.clock.advanceTime(choice % 3);
    const records = await listRecords(device);
    await STEPS[name].run({device, records, choice, tracker});
  }
  return {devices, tracker, results: await syncUntilIdle(drive, devices)};
}

test('three devices end with identical data and lose no measurement unseen', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {maxLength: 80, size: 'max'}),
    async steps => {
      const {devices, tracker, results} = await runScenario(steps);
      const [first, ...others] = await Promise.all(devices.map(readContents));
      const keptValues = [
        ...first.records.flatMap(listValues),
        ...Object.values(first.files),
      ];

      expect(results).toEqual(devices.map(() => ({state: 'upToDate'})));
      expect(others).toEqual([first, first]);
      expect(Object.keys(first.files).sort()).toEqual(
        first.records.flatMap(getFilePaths).sort(),
      );
      expect(keptValues).toEqual(
        expect.arrayContaining(tracker.listRequiredValues()),
      );
    },
  );
  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}, 600_000);
