const SINGLE_CLICK_GAP_MS = 1000;

/**
 * Gives each click the `timestamp` that a phone's press has. Scripts click faster
 * than a finger can, so only the browser's own double click keeps its interval.
 */
export function addPressTimestamps() {
  let offsetMs = 0;
  function setTimestamp(event) {
    offsetMs += event.detail > 1 ? 0 : SINGLE_CLICK_GAP_MS;
    event.timestamp = event.timeStamp + offsetMs;
  }
  window.addEventListener('click', setTimestamp, { capture: true });
}
