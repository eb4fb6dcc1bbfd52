async function rejectCall() {
  throw new Error('iCloud does not exist on this platform');
}

/** The SyncStore on Android. */
export const unsupportedSyncStore = {
  isSupported: false,
  getStatus: async () => ({state: 'unavailable', reason: 'unsupported'}),
  getInstallationId: rejectCall,
  pushRecords: rejectCall,
  pullRecords: rejectCall,
  downloadFile: rejectCall,
  subscribe: () => () => {},
};
