import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useGoBack } from '../../components/hooks/use-go-back';
import { hasFailure } from '../../domain/preflight/fit-report';
import { selectIsImporting } from '../../store/candidates-slice';
import { commonStrings } from '../../strings/common';
import { fitCheckerStrings } from '../../strings/fit-checker';
import { spacing } from '../../theme';
import { useReportShare } from './use-report-share';
import { useStatusAction } from './use-status-action';

// Below this window width, two buttons have no room for an icon.
const MIN_ICON_WINDOW_WIDTH = 360;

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
  const isImporting = useSelector(selectIsImporting);
  const { isSharing, shareReport } = useReportShare(fit);
  const { label, icon, onPress } = usePrimaryAction({
    fit,
    onChooseDesign,
    onShowSide,
  });
  const hasIcon = !fit.design || width >= MIN_ICON_WINDOW_WIDTH * fontScale;
  return (
    <BottomBar spansColumns>
      {fit.design && (
        <Button
          variant="secondary"
          label={fitCheckerStrings.saveReport}
          isBusy={isSharing}
          onPress={shareReport}
          style={styles.button}
          testID="save-report-button"
        />
      )}
      <Button
        label={label}
        icon={hasIcon ? icon : undefined}
        isBusy={isImporting}
        onPress={onPress}
        style={[styles.button, fit.design && styles.pairedButton]}
        testID="fit-action-button"
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  // The report button's label wraps first.
  pairedButton: { flexShrink: 0, maxWidth: '50%' },
});
