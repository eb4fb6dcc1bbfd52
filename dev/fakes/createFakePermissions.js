export function createFakePermissions({onOpenSettings} = {}) {
  let cameraStatus = 'granted';

  const permissions = {
    requestCamera: async () => cameraStatus,
    async openSettings() {
      permissions.openSettingsCount += 1;
      onOpenSettings?.();
    },

    openSettingsCount: 0,
    /** `status` is 'granted' or 'denied'. */
    setCameraStatus(status) {
      cameraStatus = status;
    },
  };
  return permissions;
}
