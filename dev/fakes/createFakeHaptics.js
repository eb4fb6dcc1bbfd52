/** Records each vibration as 'success' or 'failure' in `vibrations`. */
export function createFakeHaptics({onVibrate} = {}) {
  const vibrations = [];

  function recordVibration(kind) {
    vibrations.push(kind);
    onVibrate?.(kind);
  }

  return {
    vibrateSuccess: () => recordVibration('success'),
    vibrateFailure: () => recordVibration('failure'),
    vibrations,
  };
}
