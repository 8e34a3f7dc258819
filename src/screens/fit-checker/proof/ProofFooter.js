import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { GUIDE_STYLES } from '../../../drawing/report/guide-styles';
import { fitCheckerStrings, GUIDE_LABELS } from '../../../strings/fit-checker';
import { colors, radii, spacing } from '../../../theme';
import { getStrokeProps } from './ProofGuides';

export const FOOTER_HEIGHT = 48;

// The footer has a fixed height, and the proof's label says what the legend shows.
function FooterText(props) {
  return (
    <Text
      variant="caption"
      color="onBackdrop"
      maxFontSizeMultiplier={1}
      {...props}
    />
  );
}

function LegendItem({ name }) {
  return (
    <Row style={styles.legendItem}>
      <Svg aria-hidden width={13} height={4}>
        <Path
          d="M0 2h13"
          {...getStrokeProps({ ...GUIDE_STYLES[name], width: 2 })}
        />
      </Svg>
      <FooterText>{GUIDE_LABELS[name]}</FooterText>
    </Row>
  );
}

function TrimmedToggle({ isTrimmed, onToggle }) {
  const color = isTrimmed ? 'primary' : 'onBackdrop';
  return (
    <Touchable
      role="checkbox"
      aria-label={fitCheckerStrings.trimmed}
      aria-checked={isTrimmed}
      onPress={onToggle}
      style={[styles.toggle, isTrimmed && styles.selectedToggle]}
    >
      <Icon name="content-cut" size={16} color={color} />
      <FooterText variant="badge" color={color}>
        {fitCheckerStrings.trimmed}
      </FooterText>
    </Touchable>
  );
}

/** The legend of `guides`. With `hasImage`, also the zoom help and the view toggle. */
export function ProofFooter({ guides, hasImage, isTrimmed, onToggleTrimmed }) {
  return (
    <Row style={[styles.footer, hasImage && styles.spreadFooter]}>
      <View>
        <Row style={styles.legend}>
          {!isTrimmed &&
            guides.map(({ name }) => <LegendItem key={name} name={name} />)}
        </Row>
        {hasImage && <FooterText>{fitCheckerStrings.zoomHelp}</FooterText>}
      </View>
      {hasImage && (
        <TrimmedToggle isTrimmed={isTrimmed} onToggle={onToggleTrimmed} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    justifyContent: 'center',
    gap: 0,
    height: FOOTER_HEIGHT,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.backdropDark,
  },
  spreadFooter: { justifyContent: 'space-between', paddingRight: spacing.sm },
  legend: { gap: spacing.sm },
  legendItem: { gap: spacing.xs },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  selectedToggle: { backgroundColor: colors.selected },
});
