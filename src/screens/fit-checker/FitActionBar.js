import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useGoBack } from '../../components/hooks/use-go-back';
import { useIsWideWindow } from '../../components/hooks/use-is-wide-window';
import { Fill } from '../../components/Row';
import { hasFailure } from '../../domain/preflight/fit-report';
import { selectIsImporting } from '../../store/candidates-slice';
import { commonStrings } from '../../strings/common';
import { fitCheckerStrings } from '../../strings/fit-checker';
import { spacing } from '../../theme';
import { useReportShare } from './use-report-share';
import { useStatusAction } from './use-status-action';

// Below this window width, two buttons have no room for an icon or a long label.
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Returns the props of the bar's main button: the next step for `fit`. */
function usePrimaryAction({ fit, onChooseDesign, onShowSide }) {
  const goBack = useGoBack();
  const statusAction = useStatusAction({ onShowProblems: onShowSide });
  // A re-check cannot help a design that fails; only another one can.
  if (
    !fit.design ||
    (statusAction?.name === 'recheck' && hasFailure(fit.result))
  ) {
    return {
      label: fitCheckerStrings.chooseDesign,
      icon: 'image-plus-outline',
      onPress: onChooseDesign,
    };
  }
  return (
    statusAction ?? {
      label: commonStrings.done,
      icon: 'check',
      onPress: goBack,
    }
  );
}

export function FitActionBar({ fit, onChooseDesign, onShowSide }) {
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWideWindow();
  const isImporting = useSelector(selectIsImporting);
  const { isSharing, shareReport } = useReportShare(fit);
  const { label, icon, onPress } = usePrimaryAction({
    fit,
    onChooseDesign,
    onShowSide,
  });
  const isCompact =
    Boolean(fit.design) && width < MIN_REGULAR_WINDOW_WIDTH * fontScale;
  const buttonStyle = isWide ? styles.wideButton : styles.button;
  return (
    <BottomBar spansColumns>
      {isWide && <Fill />}
      {fit.design && (
        <Button
          variant="secondary"
          label={
            isCompact
              ? fitCheckerStrings.saveReportShort
              : fitCheckerStrings.saveReport
          }
          aria-label={fitCheckerStrings.saveReport}
          isBusy={isSharing}
          onPress={shareReport}
          style={buttonStyle}
          testID="save-report-button"
        />
      )}
      <Button
        label={label}
        icon={isCompact ? undefined : icon}
        isBusy={isImporting}
        onPress={onPress}
        style={[buttonStyle, fit.design && styles.pairedButton]}
        testID="fit-action-button"
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  wideButton: { minWidth: 200 },
  // The report button's label wraps first.
  pairedButton: { flexShrink: 0, maxWidth: '50%' },
});
