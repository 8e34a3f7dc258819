import { useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../strings/common';
import { colors, metrics, radii, spacing } from '../../theme';
import { useAnnouncement } from '../hooks/use-announcement';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../Row';
import { Caption, Heading, PinnedTextScope } from '../Text';
import { Dialog } from './Dialog';
import { FullScreenModal } from './FullScreenModal';
import { MessageSnackbar } from './MessageSnackbar';
import { useHostedDialog } from './OverlayProvider';
import { Scrim } from './Scrim';

const SLIDE_DISTANCE = 80;

/** A sheet that is open while it is mounted. `footer` stays above the keyboard. */
export function BottomSheet({
  title,
  subtitle,
  leading,
  footer,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const dialog = useHostedDialog();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  useAnnouncement(subtitle);

  useEffect(() => {
    // KeyboardAvoidingView misses a keyboard that was open before it mounted.
    Keyboard.dismiss();
    offset.set(withTiming(0, { duration: 200 }));
  }, [offset]);

  return (
    <FullScreenModal
      label={title}
      onRequestClose={dialog ? () => dialog.onChoose(null) : onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        aria-hidden={Boolean(dialog)}
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
            slideStyle,
          ]}
          testID="bottom-sheet"
        >
          <Row style={styles.header}>
            {leading}
            <Fill>
              <PinnedTextScope>
                <Heading variant="header" numberOfLines={2}>
                  {title}
                </Heading>
                {subtitle && <Caption>{subtitle}</Caption>}
              </PinnedTextScope>
            </Fill>
            <IconButton
              icon="close"
              color="text"
              label={commonStrings.close}
              onPress={onClose}
            />
          </Row>
          {children}
          {footer && (
            <View style={styles.footer}>
              <PinnedTextScope>{footer}</PinnedTextScope>
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <MessageSnackbar />
      {dialog && <Dialog {...dialog} />}
    </FullScreenModal>
  );
}

/** The scrolling, padded content of a BottomSheet. */
export function SheetBody(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: metrics.readableWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
