import {useState, useSyncExternalStore} from 'react';
import {drawPhoto} from '../samples/drawPhoto';
import {ActionButton} from './ActionButton';
import {Section} from './Section';
import {Segmented} from './Segmented';
import {Toggle} from './Toggle';

const SLOW_DELAY_MS = 3000;
const AVAILABILITY_OPTIONS = [
  {value: null, label: 'Available'},
  {value: 'offline', label: 'Offline'},
  {value: 'signedOut', label: 'Signed out'},
];

export function SyncControls({controls}) {
  const {remoteDevice, services} = controls;
  const {syncStore} = services;
  const conditions = useSyncExternalStore(
    syncStore.subscribe,
    syncStore.getConditions,
  );
  const [deliverFiles, setDeliverFiles] = useState(null);

  async function addLatePhoto() {
    const photo = await drawPhoto({width: 1024, height: 768, paletteIndex: 2});
    const deliver = await remoteDevice.addPhoto(photo);
    setDeliverFiles(() => deliver);
  }

  function deliverLateFiles() {
    deliverFiles();
    setDeliverFiles(null);
  }

  return (
    <>
      <Section title="iCloud" hint="Turn on iCloud sync in the app’s Settings.">
        <Segmented
          label="iCloud availability"
          options={AVAILABILITY_OPTIONS}
          value={conditions.unavailableReason}
          onChange={unavailableReason =>
            syncStore.setConditions({unavailableReason})
          }
        />
        <Toggle
          label="Slow iCloud"
          isChecked={conditions.delayMs > 0}
          onChange={isSlow =>
            syncStore.setConditions({delayMs: isSlow ? SLOW_DELAY_MS : 0})
          }
        />
        <Toggle
          label="iCloud storage full"
          isChecked={conditions.isStorageFull}
          onChange={isStorageFull => syncStore.setConditions({isStorageFull})}
        />
        <div className="button-row">
          <ActionButton
            label="Change account"
            onPress={() => syncStore.switchAccount()}
          />
          <ActionButton
            label="Unreadable records"
            onPress={remoteDevice.injectUnreadableRecords}
          />
        </div>
      </Section>
      <Section
        title="Second device"
        hint="Acts on the opening or set that was edited last.">
        <div className="button-row">
          <ActionButton
            label="Reading conflict"
            onPress={remoteDevice.injectReadingConflict}
          />
          <ActionButton
            label="Set conflict"
            onPress={remoteDevice.injectSetConflict}
          />
        </div>
        <div className="button-row">
          <ActionButton
            label="Delete its project"
            onPress={() => remoteDevice.deleteProject({isOpeningSeen: true})}
          />
          <ActionButton
            label="Delete it unseen"
            onPress={() => remoteDevice.deleteProject({isOpeningSeen: false})}
          />
        </div>
        <div className="button-row">
          <ActionButton
            label={
              deliverFiles
                ? 'Deliver the photo’s file'
                : 'Add a photo, file late'
            }
            onPress={deliverFiles ? deliverLateFiles : addLatePhoto}
          />
        </div>
      </Section>
    </>
  );
}
