import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, metrics, spacing } from '../theme';
import { Header } from './Header';
import { useGoBack } from './hooks/use-go-back';

/** A header over `children`, which end above the keyboard. */
export function Screen({
  title,
  actions,
  hasBackButton = true,
  children,
  testID,
}) {
  const goBack = useGoBack();
  return (
    // Android is edge-to-edge, so both platforms need the padding behaviour.
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.screen}
      testID={testID}
    >
      <Header
        title={title}
        actions={actions}
        onBack={hasBackButton ? goBack : undefined}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards, at a readable width. */
export function ScrollBody({
  maxWidth = metrics.readableWidth,
  children,
  ...props
}) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // Lets a keyboard scroll a column that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        styles.cards,
        { maxWidth, paddingBottom: insets.bottom + spacing.lg },
      ]}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

/** ScrollBody for long lists: a FlashList with the cards in `header` above its rows. */
export function ListBody({ header, bottomPadding = spacing.lg, ...props }) {
  return (
    <View style={[styles.column, styles.list]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: bottomPadding,
        }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: metrics.readableWidth,
    alignSelf: 'center',
  },
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  list: { flex: 1 },
  listHeader: { gap: spacing.md, paddingVertical: spacing.md },
});
