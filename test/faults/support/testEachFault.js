import {dequal} from 'dequal';
import {openStore} from 'store/openStore';
import {resetIds, restartDevice} from './device';
import {FAULT_KINDS, injectFault} from './injectFault';
import {listOrphanedFiles, readStoredData} from './storedData';

/** Calls `runOneTrial({services, injector, callIndex})` for each index, until no call fails. */
export async function runTrials(createServices, runOneTrial) {
  for (let callIndex = 0; ; callIndex += 1) {
    const services = await createServices();
    const injector = injectFault(services);
    try {
      await runOneTrial({services, injector, callIndex});
    } catch (error) {
      const failedCall = injector.getFailedCall();
      throw new Error(`Call ${callIndex}, ${failedCall}: ${error.message}`, {
        cause: error,
      });
    }
    if (!injector.getFailedCall()) {
      expect(callIndex).toBeGreaterThan(0);
      return;
    }
  }
}

function runOperation({run}, {store, services}) {
  resetIds(store);
  return run(store, services);
}

/** Runs `operation` without a fault, and resolves to the data around it. */
async function getExpectation(operation) {
  const services = await operation.createServices();
  const store = await openStore(services);
  const before = await readStoredData(services);
  const result = await runOperation(operation, {store, services});
  const output = await operation.readOutput?.(result, services);
  const after = await readStoredData(services);
  // An operation that changes nothing would pass every trial.
  expect(output !== undefined || !dequal(before, after)).toBe(true);
  return {before, after, output};
}

function expectWholeData({isIncremental}, data, {before, after}) {
  if (!isIncremental) {
    expect(data).toEqual(before);
    return;
  }
  for (const part of ['rows', 'files']) {
    for (const key of Object.keys({...before[part], ...data[part]})) {
      if (!dequal(data[part][key], before[part][key])) {
        expect(data[part][key]).toEqual(after[part][key]);
      }
    }
  }
}

async function runTrial(operation, kind, expected, trial) {
  const {injector, callIndex} = trial;
  let {services} = trial;
  let store = await openStore(injector.services);
  injector.armFault(kind, callIndex);
  const [{status, value}] = await Promise.allSettled([
    runOperation(operation, {store, services: injector.services}),
  ]);

  if (status === 'fulfilled') {
    // Only a failed clean-up may go unreported.
    const output = await operation.readOutput?.(value, services);
    expect(output).toEqual(expected.output);
  } else {
    if (kind === 'crash') {
      ({store, services} = await restartDevice(services));
    }
    const data = await readStoredData(services);
    expectWholeData(operation, data, expected);
    if (kind === 'crash') {
      expect(listOrphanedFiles(services, data)).toEqual([]);
    }
    await runOperation(operation, {store, services});
  }

  ({services} = await restartDevice(services));
  const finalData = await readStoredData(services);
  expect(finalData).toEqual(expected.after);
  expect(listOrphanedFiles(services, finalData)).toEqual([]);
}

/**
 * Fails each service call of `run(store, services)` in turn, on a device from
 * `createServices()`. A run that resolves must have stored everything, and
 * `readOutput(result, services)` must be as without the fault. A run that
 * rejects must have stored nothing, or only whole rows and files if `isIncremental`,
 * and must succeed when repeated. A restart leaves no orphaned file.
 */
export function testEachFault(name, operation) {
  test.each(FAULT_KINDS)(`${name}: %s at each call`, async kind => {
    const expected = await getExpectation(operation);
    await runTrials(operation.createServices, trial =>
      runTrial(operation, kind, expected, trial),
    );
  });
}
