import { isFaultEnabled, setFaultEnabled } from './stand-ins/faults';

/** Shows the app in a phone-sized frame beside the preview's controls. */
export function showPhoneFrame(rootElement) {
  rootElement.classList.add('framed');
  rootElement.append(document.getElementById('phone-frame').content);
  for (const checkbox of rootElement.querySelectorAll('input')) {
    checkbox.checked = isFaultEnabled(checkbox.name);
    checkbox.onchange = () => setFaultEnabled(checkbox.name, checkbox.checked);
  }
}
