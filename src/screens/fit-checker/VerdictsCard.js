import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { WrappingFill, WrappingRow } from '../../components/Row';
import { Caption, Text } from '../../components/Text';
import { getOrientation } from '../../domain/preflight/check-fit';
import { toggleSafeMargin } from '../../store/fit-thunks';
import { editJob } from '../../store/job-editor-thunks';
import {
  fitCheckerStrings,
  formatPixelSize,
  VERDICT_LABELS,
} from '../../strings/fit-checker';
import { describeVerdicts } from '../../strings/fit-verdicts';
import { spacing } from '../../theme';

const ICONS_BY_VERDICT = {
  pass: 'check',
  warn: 'alert-outline',
  fail: 'close',
};

function VerdictRow({ check, title, verdict, finding, fix, children }) {
  return (
    <View style={styles.row}>
      <View accessible testID={`${check}-row`}>
        <WrappingRow>
          <WrappingFill>
            <Text isBold>{title}</Text>
            <Caption>{finding}</Caption>
          </WrappingFill>
          <Badge
            label={VERDICT_LABELS[verdict]}
            icon={ICONS_BY_VERDICT[verdict]}
            tone={verdict}
            testID={`${check}-verdict`}
          />
        </WrappingRow>
        {fix && (
          <Caption color="primary" isBold>
            {fix}
          </Caption>
        )}
      </View>
      {children}
    </View>
  );
}

function RotateButton({ design }) {
  const dispatch = useDispatch();
  const orientation = getOrientation(design.widthPx, design.heightPx);
  return (
    <Button
      variant="secondary"
      icon="crop-rotate"
      label={fitCheckerStrings.rotateSize}
      onPress={() => dispatch(editJob({ orientation }))}
    />
  );
}

function SafeMarginCheckbox({ fit }) {
  const dispatch = useDispatch();
  const isConfirmed = fit.result.safe === 'pass';
  return (
    <ListRow
      role="checkbox"
      aria-label={fitCheckerStrings.safeConfirmation}
      aria-checked={isConfirmed}
      leading={
        <Icon
          name={isConfirmed ? 'checkbox-marked' : 'checkbox-blank-outline'}
        />
      }
      title={fitCheckerStrings.safeConfirmation}
      onPress={() => dispatch(toggleSafeMargin(fit))}
      testID="safe-margin-checkbox"
    />
  );
}

export function VerdictsCard({ fit }) {
  const isRotated = fit.result.orientation === 'fail';
  const rows = describeVerdicts(fit);
  // A wrong orientation causes the other failures, so its row leads.
  const rotationRow = isRotated && rows.find(row => row.fix);
  return (
    <ListCard>
      <WrappingRow style={[styles.row, styles.fileRow]}>
        <WrappingFill>
          <Caption numberOfLines={1} ellipsizeMode="middle">
            {fitCheckerStrings.getDesignName(fit)}
          </Caption>
        </WrappingFill>
        <Caption testID="design-pixel-size">
          {formatPixelSize(fit.design)}
        </Caption>
      </WrappingRow>
      {isRotated && (
        <VerdictRow {...rotationRow}>
          <RotateButton design={fit.design} />
        </VerdictRow>
      )}
      {rows
        .filter(row => row !== rotationRow)
        .map(row => (
          <VerdictRow key={row.check} {...row} />
        ))}
      {!isRotated && <SafeMarginCheckbox fit={fit} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    // Keeps the safe-margin checkbox in view on a 390 × 844 phone.
    paddingVertical: spacing.xs,
  },
  fileRow: { paddingTop: spacing.sm },
});
