import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { WrappingFill, WrappingRow } from '../../components/Row';
import { Heading, Text } from '../../components/Text';
import { hasUserOptions } from '../../domain/price-list/price-list';
import { selectWorkingPriceList } from '../../store/price-list-editor-slice';
import { editPriceList, loadSamplePrices } from '../../store/price-list-thunks';
import { jobStrings } from '../../strings/job';
import { priceListStrings } from '../../strings/price-list';
import { colors, spacing } from '../../theme';

/** Offers the sample prices to an empty list, and marks a list that still is one. */
export function SampleCard() {
  const dispatch = useDispatch();
  const priceList = useSelector(selectWorkingPriceList);
  if (priceList.isSample) {
    const acceptSample = () => dispatch(editPriceList({ isSample: false }));
    return (
      <Notice
        tone="warn"
        title={jobStrings.samplePrices}
        message={priceListStrings.sampleNotice}
        actions={[
          { label: priceListStrings.acceptSample, onPress: acceptSample },
        ]}
      />
    );
  }
  if (hasUserOptions(priceList)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Heading variant="header" color="onPrimary">
          {priceListStrings.sampleTitle}
        </Heading>
        <Text color="onPrimarySecondary">{priceListStrings.sampleMessage}</Text>
      </View>
      <WrappingRow style={styles.buttons}>
        {Object.entries(priceListStrings.sampleRegions).map(
          ([region, label]) => (
            <WrappingFill key={region}>
              <Button
                label={label}
                variant="secondary"
                onPress={() => dispatch(loadSamplePrices(region))}
                testID={`${region}-sample-button`}
              />
            </WrappingFill>
          ),
        )}
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primary },
  text: { gap: spacing.xs },
  buttons: { rowGap: spacing.sm },
});
