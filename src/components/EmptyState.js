import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { SheetIllustration } from './SheetIllustration';
import { Heading, Text } from './Text';

// Keeps the snackbar off the main button on a short phone.
const BOTTOM_PADDING = 104;

/** An illustrated message that fills the screen. `children` are its buttons. */
export function EmptyState({ icon, title, message, header, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {header}
      <View style={styles.content}>
        <SheetIllustration icon={icon} />
        <Heading variant="display" isCentered>
          {title}
        </Heading>
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 440,
    padding: spacing.lg,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: BOTTOM_PADDING,
  },
  message: { marginBottom: spacing.sm },
});
