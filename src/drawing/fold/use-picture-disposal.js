import { useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

function disposePicture(picture) {
  picture.dispose();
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
  const [firstPicture] = useState(() => sharedPicture.get());

  useAnimatedReaction(
    () => sharedPicture.get(),
    (picture, previousPicture) => {
      // A Canvas reads the value on the JavaScript thread when it renders, and
      // would throw if the UI thread disposed of the picture during that read.
      if (picture !== previousPicture) {
        scheduleOnRN(disposePicture, previousPicture ?? firstPicture);
      }
    },
  );

  useEffect(
    () => () => scheduleOnUI(disposeLastPicture, sharedPicture),
    [sharedPicture],
  );
}
