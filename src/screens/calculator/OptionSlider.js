import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { Icon } from '../../components/Icon';
import { ChoiceRow } from '../../components/ListRow';
import { ListSheet } from '../../components/overlays/ListSheet';
import { Slider } from '../../components/Slider';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { JOB_FIELDS_BY_GROUP } from '../../domain/price-list/price-list';
import { selectPriceList } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { spacing } from '../../theme';

// Above this font scale, the value takes a line of its own.
const MAX_INLINE_FONT_SCALE = 1.3;

function OptionRow({ changes, isSelected, ...props }) {
  const { differenceText } = useAlternativePrice(changes);
  return (
    <ChoiceRow
      isSelected={isSelected}
      value={isSelected ? '' : differenceText}
      {...props}
    />
  );
}

/** Chooses the job's option from `group` with a slider, or from the full list. */
export function OptionSlider({ group, label, describeOption, testID }) {
  const dispatch = useDispatch();
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const jobField = JOB_FIELDS_BY_GROUP[group];
  const options = useSelector(state => selectPriceList(state)[group]);
  const selectedId = useSelector(state => selectWorkingJob(state)[jobField]);
  const [isListOpen, setListOpen] = useState(false);
  const index = options.findIndex(option => option.id === selectedId);
  const selectedOption = options[index];

  function selectOption(option) {
    dispatch(editJob({ [jobField]: option.id }));
    setListOpen(false);
  }

  return (
    <View>
      <Touchable
        aria-label={calculatorStrings.formatShowAllOptionsLabel(
          label,
          selectedOption.label,
        )}
        onPress={() => setListOpen(true)}
        style={[styles.header, isStacked && styles.stackedHeader]}
      >
        <Text
          color="textSecondary"
          style={isStacked ? styles.stackedLabel : styles.label}
        >
          {label}
        </Text>
        <Caption
          numberOfLines={1}
          style={[styles.value, isStacked && styles.stackedValue]}
        >
          <Text variant="heading" color="primary">
            {selectedOption.label}
          </Text>
          {`  ${describeOption(selectedOption)}`}
        </Caption>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {options.length > 1 && (
        <View style={styles.slider}>
          <Slider
            label={label}
            valueText={[selectedOption.label, describeOption(selectedOption)]
              .filter(Boolean)
              .join(', ')}
            stopCount={options.length}
            index={index}
            onChange={optionIndex => selectOption(options[optionIndex])}
            testID={testID}
          />
        </View>
      )}
      {isListOpen && (
        <ListSheet
          title={label}
          items={options}
          selectedIndex={index}
          getSearchText={option => `${option.label} ${describeOption(option)}`}
          renderRow={option => (
            <OptionRow
              title={option.label}
              detail={describeOption(option)}
              changes={{ [jobField]: option.id }}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          )}
          onClose={() => setListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    // Keeps the text nearer to its own track than to the one above.
    paddingTop: spacing.md,
  },
  label: { marginRight: spacing.sm },
  // One line, so that the track does not move while it is dragged.
  value: { flex: 1, textAlign: 'right', lineHeight: 22 },
  stackedHeader: { flexWrap: 'wrap', rowGap: 0 },
  stackedLabel: { width: '100%' },
  stackedValue: { textAlign: 'left' },
  slider: { paddingHorizontal: spacing.md },
});
