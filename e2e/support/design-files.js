const { pressButton } = require('./actions');

/** Encodes a PNG in the browser, with a word that starts in the left margin. */
async function createPng(page, width, height) {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      context.fillStyle = 'teal';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = 'white';
      context.font = '80px Arimo-Bold';
      context.fillText('Welcome', 44, 1200);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Presses "Choose design" and picks a file that holds `buffer`. */
async function chooseFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose design');
  await (
    await fileChooser
  ).setFiles({ name: 'flyer.png', mimeType: 'image/png', buffer });
}

module.exports = { chooseFile, createPng };
