const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the Chromium at CHROMIUM_PATH or on PATH. */
function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(
        ', ',
      )}`,
    );
  }
  const v8Flags = process.env.CHROMIUM_V8_FLAGS ?? '';
  return { executablePath, args: ['--disable-quic', `--js-flags=${v8Flags}`] };
}

module.exports = { getLaunchOptions };
