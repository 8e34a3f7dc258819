import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { ChoiceRow } from '../../components/ListRow';
import { PaperSwatch } from '../../components/PaperSwatch';
import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonStrings } from '../../strings/common';
import { optionStrings } from '../../strings/options';
import { colors, radii, spacing } from '../../theme';

const TILE_WIDTH = 80;
const SWATCH_SIZE = 56;
const ROW_SWATCH_SIZE = 36;
const RING_WIDTH = 2;

export function PaperTile({ paper, isSelected, onPress }) {
  const { fontScale } = useWindowDimensions();
  const { differenceText } = useAlternativePrice({ paperId: paper.id });
  const priceText = isSelected ? commonStrings.selected : differenceText;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[
        paper.label,
        optionStrings.describePaper(paper),
        priceText,
      ].join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <PaperSwatch paper={paper} size={SWATCH_SIZE} radius={radii.field} />
      </View>
      <Caption
        color={isSelected ? 'primary' : 'text'}
        isBold={isSelected}
        isCentered
        numberOfLines={2}
        style={[styles.text, { width: TILE_WIDTH * fontScale }]}
      >
        {paper.label}
      </Caption>
      <Caption style={[styles.text, styles.price]}>{priceText}</Caption>
    </Touchable>
  );
}

export function PaperRow({ paper, isSelected, onPress }) {
  const { differenceText } = useAlternativePrice({ paperId: paper.id });
  return (
    <ChoiceRow
      title={paper.label}
      detail={optionStrings.describePaper(paper)}
      value={isSelected ? '' : differenceText}
      isSelected={isSelected}
      onPress={onPress}
    >
      <PaperSwatch paper={paper} size={ROW_SWATCH_SIZE} />
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  ring: {
    marginBottom: RING_WIDTH,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.field + 2 * RING_WIDTH,
  },
  selectedRing: { borderColor: colors.primary },
  text: { paddingHorizontal: 1, fontSize: 12, lineHeight: 16 },
  price: { paddingHorizontal: spacing.sm },
});
