import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { INK_LEVELS } from '../../domain/ink/ink-tiers';
import { REQUIRED_GROUPS } from '../../domain/price-list/price-list';
import { GROUP_STRINGS, priceListStrings } from '../../strings/price-list';
import { AddButton, EmptySection, SectionHeader } from './Section';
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
      <SectionHeader title={title}>
        {canReorder && (
          <IconButton
            icon={isReordering ? 'check' : 'swap-vertical'}
            size={22}
            color="link"
            label={
              isReordering
                ? priceListStrings.finishReordering
                : priceListStrings.formatReorderLabel(group)
            }
            onPress={onToggleReordering}
          />
        )}
        {canAdd && (
          <AddButton
            aria-label={priceListStrings.formatAddOptionLabel(group)}
            onPress={() => checkCapacity() && onAdd()}
          />
        )}
      </SectionHeader>
      {options.length === 0 && (
        <EmptySection hint={emptyHint} onPress={onAdd}>
          {REQUIRED_GROUPS.includes(group) && (
            <Badge
              tone="warn"
              icon="alert-outline"
              label={priceListStrings.required}
            />
          )}
        </EmptySection>
      )}
    </View>
  );
}
