import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from '@react-native-material/core';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { hideMessage, selectMessage } from '../../store/session-slice';
import { colors, spacing } from '../../theme';

const DISPLAY_DURATION_MS = 4000;
// Clears the pinned bars and the floating button.
const BOTTOM_OFFSET = 104;

export function MessageSnackbar() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const message = useSelector(selectMessage);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timeout = setTimeout(
      () => dispatch(hideMessage()),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, message]);

  return (
    // Mounted without a message too, or it would miss a keyboard already open.
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.layer]}
      testID="snackbar-layer"
    >
      {message && (
        <View
          style={[
            styles.container,
            { marginBottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <Snackbar
            message={message.text}
            style={styles.snackbar}
            testID="snackbar"
          />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'none' },
  container: { alignItems: 'center', marginHorizontal: spacing.lg },
  snackbar: {
    // In the default row, the message cannot shrink and a long one overflows.
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
    width: '100%',
    maxWidth: 480,
    backgroundColor: colors.text,
  },
});
