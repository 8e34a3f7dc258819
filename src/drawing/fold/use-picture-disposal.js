import { useEffect, useLayoutEffect } from 'react';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

const LISTENER_ID = 1;

function disposePicture(picture) {
  picture.dispose();
}

function addDisposalListener(sharedPicture) {
  'worklet';
  let previousPicture = sharedPicture.get();
  sharedPicture.addListener(LISTENER_ID, picture => {
    // A Canvas reads the value on the JavaScript thread when it renders, and
    // would throw if the UI thread disposed of the picture during that read.
    scheduleOnRN(disposePicture, previousPicture);
    previousPicture = picture;
  });
}

function disposeLastPicture(sharedPicture) {
  'worklet';
  sharedPicture.get().dispose();
}

/**
 * Disposes of each SkPicture of the derived value `sharedPicture` once it is
 * replaced. A picture keeps its textures alive, but reports only its commands to
 * the garbage collector.
 */
export function usePictureDisposal(sharedPicture) {
  // A layout effect runs before useDerivedValue starts to replace the picture.
  useLayoutEffect(() => {
    scheduleOnUI(addDisposalListener, sharedPicture);
  }, [sharedPicture]);

  useEffect(
    () => () => scheduleOnUI(disposeLastPicture, sharedPicture),
    [sharedPicture],
  );
}
