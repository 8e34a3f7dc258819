import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { scaleToLongSide } from '../domain/format/fit-size';
import { getTrimSize } from '../domain/jobs/job-options';
import { findById } from '../domain/records';
import { selectPriceList } from '../store/data-slice';
import { selectDesignById } from '../store/job-list-selectors';
import { colors, radii, shadows } from '../theme';
import { useServices } from './hooks/use-services';

const TILE_SIZE = 60;
const SHEET_LONG_SIDE = 48;
// Drawn for a job whose size was lost with an unreadable table.
const UNKNOWN_SIZE = { widthMm: 210, heightMm: 297 };

/** The job's sheet at its proportions, in its paper tint, with its front design. */
export function JobThumbnail({ job }) {
  const { files } = useServices();
  const { sizes, papers } = useSelector(selectPriceList);
  const design = useSelector(state => selectDesignById(state, job.designId));
  const trimSize = getTrimSize(
    findById(sizes, job.sizeId) ?? UNKNOWN_SIZE,
    job.orientation,
  );
  const backgroundColor = findById(papers, job.paperId)?.tint ?? colors.surface;
  return (
    <View aria-hidden style={styles.tile}>
      <View
        style={[
          styles.sheet,
          scaleToLongSide(trimSize, SHEET_LONG_SIDE),
          { backgroundColor },
        ]}
      >
        {design && (
          <Image
            source={{ uri: files.getDocumentUrl(design.thumbnailUri) }}
            resizeMode="cover"
            style={styles.design}
            testID="design-thumbnail"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
  sheet: { minWidth: 4, minHeight: 4, boxShadow: shadows.control },
  design: { width: '100%', height: '100%' },
});
