import { useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FormContext, useForm } from '../../components/fields/use-form';
import { useDemotionConfirmation } from '../../components/hooks/use-demotion-confirmation';
import { useUnsavedChangesPrompt } from '../../components/hooks/use-unsaved-changes-prompt';
import { ListBody, Screen } from '../../components/Screen';
import { getMissingGroups } from '../../domain/price-list/price-list';
import {
  selectHasUnsavedPriceList,
  selectWorkingPriceList,
  selectWorkingSettings,
} from '../../store/price-list-editor-slice';
import {
  discardPriceListEdits,
  savePriceList,
} from '../../store/price-list-thunks';
import { showMessage } from '../../store/session-slice';
import { priceListStrings } from '../../strings/price-list';
import { FeesCard } from './FeesCard';
import { GroupChips } from './GroupChips';
import { GroupHeader } from './GroupHeader';
import { getListItems } from './list-items';
import { OptionRow } from './OptionRow';
import { OptionSheet } from './OptionSheet';
import { SampleCard } from './SampleCard';
import { SaveBar } from './SaveBar';

export function PriceListScreen() {
  const dispatch = useDispatch();
  const form = useForm();
  const confirmDemotions = useDemotionConfirmation();
  const priceList = useSelector(selectWorkingPriceList);
  const settings = useSelector(selectWorkingSettings);
  const hasUnsavedPriceList = useSelector(selectHasUnsavedPriceList);
  const listRef = useRef(null);
  // The open form: `{ group }` to add an option, `{ group, option }` to edit one.
  const [sheetProps, setSheetProps] = useState(null);
  const [reorderedGroup, setReorderedGroup] = useState(null);
  const items = useMemo(() => getListItems(priceList), [priceList]);
  const missingGroups = getMissingGroups(priceList);

  function scrollToGroup(group) {
    const index = items.findIndex(item => item.group === group);
    listRef.current.scrollToIndex({ index, animated: true });
  }

  async function handleSave() {
    if (missingGroups.length > 0) {
      scrollToGroup(missingGroups[0]);
      return false;
    }
    const isSaved =
      form.validateFields() &&
      (await confirmDemotions({ priceList, settings })) &&
      dispatch(savePriceList());
    if (isSaved) {
      dispatch(showMessage(priceListStrings.saved));
    }
    return isSaved;
  }

  const { saveAndLeave } = useUnsavedChangesPrompt({
    hasUnsavedChanges: hasUnsavedPriceList || form.hasInvalidField,
    onSave: handleSave,
    onLeave: () => dispatch(discardPriceListEdits()),
  });

  function renderItem({ item: { group, option, index } }) {
    const isReordering = group === reorderedGroup;
    return option ? (
      <OptionRow
        group={group}
        option={option}
        index={index}
        isReordering={isReordering}
        onEdit={setSheetProps}
      />
    ) : (
      <GroupHeader
        group={group}
        isReordering={isReordering}
        onToggleReordering={() =>
          setReorderedGroup(isReordering ? null : group)
        }
        onAdd={() => setSheetProps({ group })}
      />
    );
  }

  return (
    <Screen title={priceListStrings.title}>
      <FormContext value={form.registerInvalidField}>
        <ListBody
          ref={listRef}
          header={
            <>
              <SampleCard />
              <FeesCard />
              <GroupChips onSelect={scrollToGroup} />
            </>
          }
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => (item.option ? item.group : 'header')}
          renderItem={renderItem}
          testID="price-list"
        />
      </FormContext>
      <SaveBar
        missingGroups={missingGroups}
        hasInvalidField={form.hasInvalidField}
        onSave={saveAndLeave}
      />
      {sheetProps && (
        <OptionSheet {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </Screen>
  );
}
