import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardSegment } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { insertOption } from '../../domain/price-list/edit-options';
import { priceListStrings } from '../../strings/price-list';
import { spacing } from '../../theme';
import { describeOption } from './describe-option';
import { OptionPicture } from './OptionPicture';
import { OptionSheet } from './OptionSheet';
import { useOptionGroup } from './use-option-group';

function MoveButtons({ label, index, isLast, onMove }) {
  return (
    <View style={styles.moveButtons}>
      <IconButton
        icon="arrow-collapse-up"
        size={20}
        label={priceListStrings.formatMoveToTopLabel(label)}
        disabled={index === 0}
        onPress={() => onMove(0)}
      />
      <IconButton
        icon="arrow-up"
        size={20}
        label={priceListStrings.formatMoveUpLabel(label)}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={priceListStrings.formatMoveDownLabel(label)}
        disabled={isLast}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

export const OptionRow = memo(function PriceListRow({
  group,
  option,
  index,
  isReordering,
  onOpenSheet,
}) {
  const { options, currency, units, setOptions } = useOptionGroup(group);
  const isLast = index === options.length - 1;
  return (
    <ListCardSegment isFirst={index === 0} isLast={isLast}>
      {isReordering ? (
        <ListRow title={option.label} isTitleBold>
          <MoveButtons
            label={option.label}
            index={index}
            isLast={isLast}
            onMove={targetIndex =>
              setOptions(insertOption(options, option, targetIndex))
            }
          />
        </ListRow>
      ) : (
        <ListRow
          {...describeOption(group, option, { currency, units })}
          isTitleBold
          hasChevron
          leading={<OptionPicture group={group} option={option} />}
          onPress={() => onOpenSheet(OptionSheet, { group, option })}
        />
      )}
    </ListCardSegment>
  );
});

const styles = StyleSheet.create({
  moveButtons: {
    flexDirection: 'row',
    marginVertical: -3,
    marginRight: -spacing.sm,
  },
});
