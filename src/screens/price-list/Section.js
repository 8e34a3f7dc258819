import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { WrappingFill, WrappingRow } from '../../components/Row';
import { Caption, Heading } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { priceListStrings } from '../../strings/price-list';
import { colors, metrics, radii, spacing } from '../../theme';

const MIN_TITLE_WIDTH = 92;

/** The title above a section's card. `children` are its buttons. */
export function SectionHeader({ title, children }) {
  return (
    <WrappingRow style={styles.header}>
      <WrappingFill minWidth={MIN_TITLE_WIDTH}>
        <Heading>{title}</Heading>
      </WrappingFill>
      {children}
    </WrappingRow>
  );
}

export function AddButton(props) {
  return (
    <Button
      variant="link"
      icon="plus"
      label={priceListStrings.add}
      {...props}
    />
  );
}

/** Stands in for the card of a section that has no rows. */
export function EmptySection({ hint, onPress, children }) {
  return (
    <Touchable onPress={onPress} style={styles.emptySection}>
      <WrappingFill>
        <Caption>{hint}</Caption>
      </WrappingFill>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    columnGap: 0,
    minHeight: metrics.touchTarget + spacing.xs,
    paddingLeft: spacing.xs,
  },
  emptySection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.card,
  },
});
