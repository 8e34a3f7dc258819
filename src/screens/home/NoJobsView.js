import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Caption, PinnedTextScope } from '../../components/Text';
import { selectHasPriceList } from '../../store/data-slice';
import { homeStrings } from '../../strings/home';
import { spacing } from '../../theme';
import { HomeNotices } from './HomeNotices';
import { StartButton } from './StartButton';

export function NoJobsView() {
  const insets = useSafeAreaInsets();
  const hasPriceList = useSelector(selectHasPriceList);
  return (
    <>
      <EmptyState
        header={<HomeNotices />}
        title={homeStrings.emptyTitle}
        message={
          hasPriceList
            ? homeStrings.emptyWithPriceList
            : homeStrings.emptyWithoutPriceList
        }
      >
        <StartButton priceListLabel={homeStrings.createPriceList} />
      </EmptyState>
      <Row
        style={[
          styles.privacyNote,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Icon name="lock-outline" size={14} color="textSecondary" />
        <PinnedTextScope>
          <Caption style={styles.privacyText}>
            {homeStrings.privacyNote}
          </Caption>
        </PinnedTextScope>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  privacyText: { flexShrink: 1 },
});
