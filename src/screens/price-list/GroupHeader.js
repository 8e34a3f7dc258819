import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Row';
import { Caption, Heading } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { INK_LEVELS } from '../../domain/ink/ink-tiers';
import { REQUIRED_GROUPS } from '../../domain/price-list/price-list';
import { GROUP_STRINGS, priceListStrings } from '../../strings/price-list';
import { colors, metrics, radii, spacing } from '../../theme';
import { useOptionGroup } from './use-option-group';

export function GroupHeader({
  group,
  isReordering,
  onToggleReordering,
  onAdd,
}) {
  const { options, checkCapacity } = useOptionGroup(group);
  const { title, emptyHint } = GROUP_STRINGS[group];
  const isInk = group === 'inkTiers';
  const canAdd = !isInk || options.length < INK_LEVELS.length;
  const canReorder = !isInk && options.length > 1;
  return (
    <View>
      <Row style={styles.header}>
        <Fill>
          <Heading>{title}</Heading>
        </Fill>
        {canReorder && (
          <IconButton
            icon={isReordering ? 'check' : 'swap-vertical'}
            size={22}
            color="link"
            label={
              isReordering
                ? priceListStrings.finishReordering
                : priceListStrings.reorder(group)
            }
            onPress={onToggleReordering}
          />
        )}
        {canAdd && (
          <Button
            variant="link"
            icon="plus"
            label={priceListStrings.add}
            aria-label={priceListStrings.addOption(group)}
            onPress={() => checkCapacity() && onAdd()}
          />
        )}
      </Row>
      {options.length === 0 && (
        <Touchable onPress={onAdd} style={styles.emptyGroup}>
          <Fill>
            <Caption>{emptyHint}</Caption>
          </Fill>
          {REQUIRED_GROUPS.includes(group) && (
            <Badge
              tone="warn"
              icon="alert-outline"
              label={priceListStrings.required}
            />
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 0,
    minHeight: metrics.touchTarget + spacing.xs,
    paddingLeft: spacing.xs,
  },
  emptyGroup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.card,
  },
});
