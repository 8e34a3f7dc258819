import { StyleSheet, View } from 'react-native';
import { Switch } from '@react-native-material/core';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a ListCard: `leading`, a title over a detail, `value`, then `children`. */
export function ListRow({
  title,
  titleColor,
  isTitleBold,
  detail,
  leading,
  value,
  hasChevron,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  // An explicit label keeps the icons' glyphs out of what a screen reader says.
  const label =
    props.onPress && [title, detail, value].filter(Boolean).join(', ');
  return (
    <Container aria-label={label} style={styles.row} {...props}>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text color={titleColor} isBold={isTitleBold}>
            {title}
          </Text>
          {Boolean(detail) && <Caption>{detail}</Caption>}
        </View>
        {Boolean(value) && <Text>{value}</Text>}
      </View>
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

export function ToggleRow({ isOn, onToggle, testID, ...props }) {
  return (
    <ListRow {...props}>
      <Switch
        aria-label={props.title}
        value={isOn}
        onValueChange={onToggle}
        trackColor={{ false: colors.inactive, true: colors.primary }}
        thumbColor={colors.surface}
        hitSlop={spacing.md}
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
  // A value too long to sit beside the title wraps below it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
