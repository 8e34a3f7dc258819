import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { FormContext, useForm } from '../../components/fields/use-form';
import { useUnsavedChangesPrompt } from '../../components/hooks/use-unsaved-changes-prompt';
import { PriceBar } from '../../components/PriceBar';
import { Screen } from '../../components/Screen';
import { discardJobEdits, saveJob } from '../../store/job-editor-thunks';
import { showMessage } from '../../store/session-slice';
import {
  selectHasUnsavedJob,
  selectPrice,
} from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { commonStrings } from '../../strings/common';
import { quoteStrings } from '../../strings/quote';
import { BreakdownCard } from './BreakdownCard';
import { CalculatorLayout } from './CalculatorLayout';
import { CompareCard } from './CompareCard';
import { FinishesCard } from './FinishesCard';
import { JobCard } from './JobCard';
import { JobNotices } from './JobNotices';
import { QuantitySavingNotice } from './QuantitySavingNotice';
import { SlidersCard } from './SlidersCard';
import { ToolsCard } from './ToolsCard';

export function CalculatorScreen({ navigation }) {
  const dispatch = useDispatch();
  const form = useForm();
  const hasUnsavedJob = useSelector(selectHasUnsavedJob);
  const hasPrice = useSelector(state => selectPrice(state) !== null);

  function handleSave() {
    const isSaved = form.validateFields() && dispatch(saveJob());
    if (isSaved) {
      dispatch(showMessage(calculatorStrings.saved));
    }
    return isSaved;
  }

  // The other screens show and store the job, so they wait for valid fields.
  function showScreen(screenName) {
    if (form.validateFields()) {
      navigation.navigate(screenName);
    }
  }

  const { saveAndLeave } = useUnsavedChangesPrompt({
    hasUnsavedChanges: hasUnsavedJob || form.hasInvalidField,
    onSave: handleSave,
    onLeave: () => dispatch(discardJobEdits()),
  });

  const quoteAction = {
    icon: 'share-variant-outline',
    label: quoteStrings.title,
    onPress: () => showScreen('Quote'),
    testID: 'quote-button',
  };

  return (
    <Screen title={calculatorStrings.title} actions={[quoteAction]}>
      <FormContext value={form.registerInvalidField}>
        <CalculatorLayout
          notices={<JobNotices />}
          inputs={
            <>
              <JobCard validateFields={form.validateFields} />
              <SlidersCard />
            </>
          }
          tools={
            <>
              <QuantitySavingNotice />
              <ToolsCard onShowScreen={showScreen} />
            </>
          }
          costs={
            <>
              <FinishesCard />
              <BreakdownCard />
              <CompareCard onPress={() => showScreen('Compare')} />
            </>
          }
        />
      </FormContext>
      <PriceBar spansColumns>
        <Button
          label={commonStrings.save}
          icon="check"
          variant={hasPrice && !form.hasInvalidField ? 'primary' : 'blocked'}
          onPress={saveAndLeave}
          testID="save-job-button"
        />
      </PriceBar>
    </Screen>
  );
}
