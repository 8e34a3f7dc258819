import { ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from '@react-native-material/core';
import { radii, spacing } from '../../theme';
import { Button } from '../Button';
import { Heading, PinnedTextScope, Text } from '../Text';
import { Scrim } from './Scrim';

/** Each of `actions` is `{ value, label, variant }`. */
export function Dialog({ title, message, actions, onChoose }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} testID="dialog">
      <Scrim onPress={() => onChoose(null)} />
      <Surface style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Heading variant="title">{title}</Heading>
          {message && <Text color="textSecondary">{message}</Text>}
        </ScrollView>
        <View style={styles.actions}>
          <PinnedTextScope>
            {actions.map(({ value, label, variant }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => onChoose(value)}
              />
            ))}
          </PinnedTextScope>
        </View>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});
