const THUMB_RADIUS = 14;

/** Returns the top layer's element, which is last when a sheet or dialog is open. */
function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

const pressButton = (page, name) => getControl(page, 'button', name).click();
const pressRadio = (page, name) => getControl(page, 'radio', name).click();
const typeText = (page, label, text) =>
  getControl(page, 'textbox', label).fill(text);
const getTotal = page => page.getByTestId('price-total').last();

/** Drags a slider with the mouse between two fractions (0 to 1) of its track. */
async function dragSlider(page, name, { from, to, stepCount = 12 }) {
  const slider = getControl(page, 'slider', name);
  await slider.hover();
  const box = await slider.boundingBox();
  const getX = fraction =>
    box.x + THUMB_RADIUS + fraction * (box.width - 2 * THUMB_RADIUS);
  const y = box.y + box.height / 2;
  await page.mouse.move(getX(from), y);
  await page.mouse.down();
  await page.mouse.move(getX(to), y, { steps: stepCount });
  await page.mouse.up();
}

/** Saves the 'Metric' or 'US' sample price list in a fresh install. */
async function saveSamplePrices(page, regionLabel = 'Metric') {
  await pressButton(page, 'Create price list');
  await pressButton(page, regionLabel);
  await pressButton(page, 'Save');
}

/** Turns on the preview's 'denyPermission' or 'failWrites' fault. */
function enableFault(page, faultName) {
  return page.evaluate(name => sessionStorage.setItem(name, 'true'), faultName);
}

module.exports = {
  dragSlider,
  enableFault,
  getControl,
  getTotal,
  pressButton,
  pressRadio,
  saveSamplePrices,
  typeText,
};
