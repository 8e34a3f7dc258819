export const documentStrings = {
  couldNotShare:
    'Could not share the image. Check that this device has free space, then try again.',
};
