// The faults are 'denyPermission' and 'failWrites'. Session storage shares them
// between the preview's controls and the app's frame.

export function isFaultEnabled(faultName) {
  return sessionStorage.getItem(faultName) === 'true';
}

export function setFaultEnabled(faultName, isEnabled) {
  sessionStorage.setItem(faultName, String(isEnabled));
}
