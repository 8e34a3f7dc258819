export const failureStrings = {
  crash: {
    title: 'Something went wrong',
    message: 'Your saved jobs and price list are safe.',
  },
  unavailable: {
    title: 'Could not open your data',
    message:
      'Nothing has been changed. Check that this device has free space, then try again.',
  },
  'newer-format': {
    title: 'Quoin needs updating',
    message:
      'Your data was saved by a newer version and has not been changed. Update the app to open it.',
  },
};
