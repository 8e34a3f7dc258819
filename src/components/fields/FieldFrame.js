import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, metrics, radii, spacing, typography } from '../../theme';
import { useAnnouncement } from '../hooks/use-announcement';
import { Caption } from '../Text';

const MIN_FIELD_WIDTH = 120;

/**
 * Puts a label above a control and, below it, an error, a notice or a hint. An
 * error or notice is announced, and again whenever `validationCount` changes.
 */
export function FieldFrame({
  label,
  isLabelHidden,
  error,
  notice,
  hint,
  validationCount,
  children,
}) {
  const problem = error ?? notice;
  useAnnouncement(
    label && problem ? `${label}: ${problem}` : problem,
    validationCount,
  );
  return (
    <View style={styles.frame}>
      {label && !isLabelHidden && <Caption>{label}</Caption>}
      {children}
      {error && (
        <Caption role="alert" color="fail">
          {error}
        </Caption>
      )}
      {notice && (
        <Caption role="alert" color="warn">
          {notice}
        </Caption>
      )}
      {hint && !error && <Caption>{hint}</Caption>}
    </View>
  );
}

/** Puts fields side by side, or one under the other at large text sizes. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: metrics.touchTarget + 2,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.text,
  },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
