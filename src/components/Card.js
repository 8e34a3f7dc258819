import { Children, Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';

export function Card({ style, ...props }) {
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

export const Divider = memo(function RowDivider() {
  return <View style={styles.divider} />;
});

/** A card of full-width rows with a divider between them. */
export function ListCard({ children, style, ...props }) {
  return (
    <View style={[styles.card, styles.clipped, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list that is drawn as a ListCard. */
export function ListCardSegment({ isFirst, isLast, children }) {
  return (
    <View
      style={[
        styles.segment,
        styles.clipped,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  segment: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.divider,
  },
});
