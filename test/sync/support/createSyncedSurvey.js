import {createDevices, syncDevices} from './createDevice';
import {addOpening, addProject} from './surveyData';

/** Returns devices that all hold one project with two openings of width 1200. */
export async function createSyncedSurvey(deviceCount = 2) {
  const {drive, devices} = await createDevices(deviceCount);
  const [first, second, third] = devices;
  const projectId = await addProject(first);
  const openingId = await addOpening(first, projectId, {wTop: 1200});
  const otherOpeningId = await addOpening(first, projectId, {
    label: 'W2',
    wTop: 1200,
  });
  await syncDevices(devices);
  devices.forEach(device => device.clock.advanceTime(1000));
  return {
    drive,
    devices,
    first,
    second,
    third,
    projectId,
    openingId,
    otherOpeningId,
  };
}
