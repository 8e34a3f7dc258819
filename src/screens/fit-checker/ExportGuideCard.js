import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Caption, Heading } from '../../components/Text';
import { formatDimensions } from '../../domain/format/format-length';
import { getExportTarget } from '../../domain/preflight/check-fit';
import { getProofGeometry } from '../../domain/preflight/proof-geometry';
import { fitCheckerStrings } from '../../strings/fit-checker';
import { describeDpiLimit } from '../../strings/fit-verdicts';
import { spacing } from '../../theme';

/** What to export for the size of `fit`, shown until it has a design. */
export function ExportGuideCard({ fit }) {
  const { pixelSize, dpi } = getExportTarget(fit);
  const { bleedRect, trimRect, safeRect } = getProofGeometry(fit);
  const dpiLimitText = describeDpiLimit(fit);
  const formatRect = ({ width, height }) =>
    formatDimensions({ widthMm: width, heightMm: height }, fit.settings.units);
  return (
    <ListCard>
      <View style={styles.header}>
        <Heading variant="title">
          {fitCheckerStrings.formatExportTitle(pixelSize)}
        </Heading>
        <Caption>{fitCheckerStrings.formatExportFormat(dpi)}</Caption>
        {dpiLimitText && <Caption>{dpiLimitText}</Caption>}
      </View>
      {fit.settings.bleedMm > 0 && (
        <ListRow
          title={fitCheckerStrings.bleedSize}
          detail={fitCheckerStrings.bleedHelp}
          value={formatRect(bleedRect)}
          isTitleBold
        />
      )}
      <ListRow
        title={fitCheckerStrings.formatTrimSize(fit.sizeLabel)}
        detail={fitCheckerStrings.trimHelp}
        value={formatRect(trimRect)}
        isTitleBold
      />
      <ListRow
        title={fitCheckerStrings.safeArea}
        detail={fitCheckerStrings.safeHelp}
        value={formatRect(safeRect)}
        isTitleBold
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
