import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  isBoundStyle,
  isValidPageCount,
} from '../../domain/folding/fold-styles';
import {
  getBookThicknessMm,
  getFinishedSize,
  getFlatSize,
} from '../../domain/folding/piece-sizes';
import { getOrientation } from '../../domain/preflight/check-fit';
import { foldStrings } from '../../strings/fold';
import { spacing } from '../../theme';

const ORIENTATIONS = ['portrait', 'landscape'];

export function SizesCard({ piece, units, onChangeOrientation }) {
  const { foldStyle, trimSize, pageCount, paper } = piece;
  const orientation = getOrientation(trimSize.widthMm, trimSize.heightMm);
  const isBound = isBoundStyle(foldStyle);
  const hasSpine = foldStyle === 'perfect-bound';
  const hasThickness = isBound && isValidPageCount(pageCount);
  const formatFlatSize = hasSpine
    ? foldStrings.formatEstimatedSize
    : foldStrings.formatSize;
  return (
    <ListCard>
      {ORIENTATIONS.includes(orientation) && (
        <SegmentedControl
          label={foldStrings.orientation}
          values={ORIENTATIONS}
          labels={foldStrings.orientationLabels}
          value={orientation}
          // The job's own value can be null, which the same choice must not replace.
          onChange={value =>
            value !== orientation && onChangeOrientation(value)
          }
          style={styles.orientation}
        />
      )}
      {(!hasSpine || hasThickness) && (
        <ListRow
          title={foldStrings.flatSize}
          detail={isBound && foldStrings.flatCoverDetail}
          value={formatFlatSize(getFlatSize(piece), units)}
          testID="flat-size"
        />
      )}
      <ListRow
        title={foldStrings.finishedSize}
        value={foldStrings.formatSize(getFinishedSize(piece), units)}
        testID="finished-size"
      />
      {hasThickness && (
        <ListRow
          title={hasSpine ? foldStrings.spine : foldStrings.thickness}
          detail={foldStrings.formatThicknessDetail(paper)}
          value={foldStrings.formatEstimate(getBookThicknessMm(piece), units)}
          testID="book-thickness"
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ orientation: { margin: spacing.md } });
