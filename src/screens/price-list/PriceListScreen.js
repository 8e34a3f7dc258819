import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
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
import { GroupChips, PinnedGroupChips } from './GroupChips';
import { GroupHeader } from './GroupHeader';
import { getListItems } from './list-items';
import { MorePricingSections } from './more-pricing/MorePricingSections';
import { MorePricingToggle } from './more-pricing/MorePricingToggle';
import { OptionRow } from './OptionRow';
import { OptionSheet } from './OptionSheet';
import { SampleCard } from './SampleCard';
import { SaveBar } from './SaveBar';
import { useSheet } from './use-sheet';

const MORE_PRICING_ITEM = { key: 'morePricing', group: 'morePricing' };
// In a longer list, the group chips at the top would be too far to scroll back to.
const MAX_UNPINNED_ITEM_COUNT = 60;

function getItemType(item) {
  return item.option || item === MORE_PRICING_ITEM ? item.group : 'header';
}

export function PriceListScreen() {
  const dispatch = useDispatch();
  const form = useForm();
  const confirmDemotions = useDemotionConfirmation();
  const priceList = useSelector(selectWorkingPriceList);
  const settings = useSelector(selectWorkingSettings);
  const hasUnsavedPriceList = useSelector(selectHasUnsavedPriceList);
  const listRef = useRef(null);
  const { sheet, openSheet } = useSheet();
  const [reorderedGroup, setReorderedGroup] = useState(null);
  const [isMorePricingOpen, setMorePricingOpen] = useState(false);
  const items = useMemo(
    () => [...getListItems(priceList), MORE_PRICING_ITEM],
    [priceList],
  );
  const missingGroups = getMissingGroups(priceList);

  const scrollToGroup = useLatestCallback(group => {
    const index = items.findIndex(item => item.group === group);
    listRef.current.scrollToIndex({ index, animated: true });
  });

  // More pricing is last in the list, so its sections open below the screen's edge.
  useEffect(() => {
    if (isMorePricingOpen) {
      scrollToGroup(MORE_PRICING_ITEM.group);
    }
  }, [isMorePricingOpen, scrollToGroup]);

  function showMorePricing() {
    if (isMorePricingOpen) {
      scrollToGroup(MORE_PRICING_ITEM.group);
    } else {
      setMorePricingOpen(true);
    }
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

  function renderItem({ item }) {
    if (item === MORE_PRICING_ITEM) {
      return (
        <>
          <MorePricingToggle
            isExpanded={isMorePricingOpen}
            onPress={() => setMorePricingOpen(!isMorePricingOpen)}
          />
          {isMorePricingOpen && <MorePricingSections onOpenSheet={openSheet} />}
        </>
      );
    }
    const { group, option, index } = item;
    const isReordering = group === reorderedGroup;
    return option ? (
      <OptionRow
        group={group}
        option={option}
        index={index}
        isReordering={isReordering}
        onOpenSheet={openSheet}
      />
    ) : (
      <GroupHeader
        group={group}
        isReordering={isReordering}
        onToggleReordering={() =>
          setReorderedGroup(isReordering ? null : group)
        }
        onAdd={() => openSheet(OptionSheet, { group })}
      />
    );
  }

  const areChipsPinned = items.length > MAX_UNPINNED_ITEM_COUNT;
  const chipProps = {
    onSelect: scrollToGroup,
    onSelectMorePricing: showMorePricing,
  };

  return (
    <Screen title={priceListStrings.title}>
      {areChipsPinned && <PinnedGroupChips {...chipProps} />}
      <FormContext value={form.registerInvalidField}>
        <ListBody
          ref={listRef}
          header={
            <>
              <SampleCard />
              <FeesCard />
              {!areChipsPinned && <GroupChips {...chipProps} />}
            </>
          }
          data={items}
          keyExtractor={item => item.key}
          getItemType={getItemType}
          renderItem={renderItem}
          testID="price-list"
        />
      </FormContext>
      <SaveBar
        missingGroups={missingGroups}
        hasInvalidField={form.hasInvalidField}
        onSave={saveAndLeave}
      />
      {sheet}
    </Screen>
  );
}
