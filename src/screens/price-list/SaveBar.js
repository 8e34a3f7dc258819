import { useSelector } from 'react-redux';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Fill } from '../../components/Row';
import { Caption } from '../../components/Text';
import { selectHasUnsavedPriceList } from '../../store/price-list-editor-slice';
import { commonStrings } from '../../strings/common';
import { priceListStrings } from '../../strings/price-list';

export function SaveBar({ missingGroups, hasInvalidField, onSave }) {
  const hasUnsavedPriceList = useSelector(selectHasUnsavedPriceList);
  const isIncomplete = missingGroups.length > 0;
  const status = hasUnsavedPriceList
    ? priceListStrings.unsaved
    : priceListStrings.unchanged;
  const message = isIncomplete
    ? priceListStrings.formatMissingGroupsMessage(missingGroups)
    : status;
  return (
    <BottomBar>
      {isIncomplete && <Icon name="alert-outline" size={18} color="warn" />}
      <Fill>
        <Caption color={isIncomplete ? 'warn' : 'textSecondary'}>
          {message}
        </Caption>
      </Fill>
      <Button
        label={commonStrings.save}
        accessibilityHint={message}
        icon="check"
        variant={isIncomplete || hasInvalidField ? 'blocked' : 'primary'}
        onPress={onSave}
        testID="save-price-list-button"
      />
    </BottomBar>
  );
}
