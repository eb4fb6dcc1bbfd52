import {i18n} from 'localization/i18n';
import {openStore} from 'store/openStore';
import {updateSettings} from 'store/settings/commands';
import {pressBackButton} from './device/backButton';
import {fireReading} from './device/fireReading';
import {setSafeAreaInsets} from './device/setSafeAreaInsets';
import {setTextScale} from './device/textScale';
import {createRemoteDevice} from './fakes/sync/createRemoteDevice';
import {addFileContents} from './samples/addFileContents';
import {createSampleProjects} from './samples/createSampleProjects';
import {generateProjects} from './samples/generateProjects';
import {seedProjects} from './samples/seedProjects';

// Small, because a benchmark stores thousands of copies.
const GENERATED_PHOTO = {width: 320, height: 240};

/** The functions that the control panel, the tests and the benchmarks call. */
export function createControls({services, storage, mountApp, unmountApp}) {
  // The app's own store would not hear of these writes, so the app restarts.
  async function writeWhileStopped(write) {
    unmountApp();
    try {
      const result = await write();
      await storage.database.save();
      return result;
    } finally {
      mountApp();
    }
  }

  const seed = ({projects = [], settings}) =>
    writeWhileStopped(async () => {
      if (settings) {
        await updateSettings(await openStore(services), settings);
      }
      return seedProjects(services, await addFileContents(projects));
    });

  return {
    services,
    remoteDevice: createRemoteDevice(services),
    seed,
    fireReading,
    pressBackButton,
    setSafeAreaInsets,
    setTextScale,
    translate: ({key, params}) => i18n.t(key, params),
    setDiskFull: services.disk.setFull,
    setCameraStatus: services.permissions.setCameraStatus,

    loadSampleProjects: () =>
      seed({projects: createSampleProjects(services.clock.getTime())}),

    generateProjects: options =>
      seed({projects: generateProjects({photo: GENERATED_PHOTO, ...options})}),

    restartApp: () => writeWhileStopped(() => {}),

    async reset() {
      unmountApp();
      await storage.clear();
      window.location.reload();
    },
  };
}
