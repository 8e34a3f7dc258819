import { StyleSheet, View } from 'react-native';
import { Switch } from '@react-native-material/core';
import { colors, spacing, typography } from '../theme';
import { estimateTextWidth } from './estimate-text-width';
import { Icon } from './Icon';
import { MIN_TEXT_WIDTH, WrappingFill, WrappingRow } from './Row';
import { Caption, FittedText, Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a ListCard: `leading`, a title over a detail, `value` or the `badge`
 * element, then `children`.
 */
export function ListRow({
  title,
  titleColor,
  isTitleBold,
  detail,
  leading,
  value,
  badge,
  hasChevron,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  // An explicit label keeps the icons' glyphs out of what a screen reader says.
  const label =
    props.onPress && [title, detail, value].filter(Boolean).join(', ');
  // An amount has no breaking space, so the text must be as wide as the longest.
  const words = [value || '', ...(detail || '').split(' ')];
  const minTextWidth = Math.max(
    MIN_TEXT_WIDTH,
    ...words.map(word => estimateTextWidth(word, typography.caption.fontSize)),
  );
  return (
    <Container aria-label={label} style={styles.row} {...props}>
      {leading}
      <WrappingRow style={styles.content}>
        <WrappingFill minWidth={minTextWidth}>
          <Text color={titleColor} isBold={isTitleBold}>
            {title}
          </Text>
          {Boolean(detail) && <Caption>{detail}</Caption>}
        </WrappingFill>
        {Boolean(value) && <FittedText>{value}</FittedText>}
        {badge}
      </WrappingRow>
      {children}
      {hasChevron && <Icon name="chevron-right" size={20} color="inactive" />}
    </Container>
  );
}

/** A ListRow that is one of a set of exclusive choices. */
export function ChoiceRow({ isSelected, ...props }) {
  const icon = isSelected ? (
    <Icon name="radiobox-marked" />
  ) : (
    <Icon name="radiobox-blank" color="inactive" />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      isTitleBold
      leading={icon}
      {...props}
    />
  );
}

/** A ListRow that toggles on a tap anywhere. Screen readers use its switch. */
export function ToggleRow({ isOn, onToggle, testID, ...props }) {
  return (
    <ListRow {...props}>
      <Touchable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        isRepeatable
        onPress={() => onToggle(!isOn)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        accessibilityLabel={props.title}
        value={isOn}
        onValueChange={onToggle}
        trackColor={{ false: colors.inactive, true: colors.primary }}
        thumbColor={colors.surface}
        style={styles.switch}
        testID={testID}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  // iOS gives a Switch alignSelf: 'flex-start'.
  switch: { alignSelf: 'center' },
});
