import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../strings/common';
import { colors, metrics, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Heading } from './Text';

/** `actions` are the props of the icon buttons on the right. */
export function Header({ title, onBack, actions = [] }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            size={30}
            color="onPrimary"
            label={commonStrings.back}
            onPress={onBack}
          />
        )}
      </View>
      <Heading
        variant="header"
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={metrics.barFontScaleLimit}
        style={styles.title}
      >
        {title}
      </Heading>
      <View style={[styles.side, styles.actions]}>
        {actions.map(action => (
          <IconButton key={action.icon} color="onPrimary" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.primary,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
  },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
