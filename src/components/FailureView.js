import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../strings/common';
import { failureStrings } from '../strings/failure';
import { colors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';

/** Replaces the whole app. `cause` is a key of failureStrings. */
export function FailureView({ cause, onRetry }) {
  return (
    <View style={styles.view}>
      <Header title={commonStrings.appName} />
      <EmptyState
        icon={onRetry ? 'alert-circle-outline' : 'update'}
        {...failureStrings[cause]}
      >
        {onRetry && (
          <Button
            label={commonStrings.tryAgain}
            icon="refresh"
            onPress={onRetry}
          />
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colors.background },
});
