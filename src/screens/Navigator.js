import { StyleSheet } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, spacing } from '../theme';
import { AboutScreen } from './about/AboutScreen';
import { BusinessDetailsScreen } from './business-details/BusinessDetailsScreen';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { CompareScreen } from './compare/CompareScreen';
import { FitCheckerScreen } from './fit-checker/FitCheckerScreen';
import { FoldScreen } from './fold/FoldScreen';
import { HomeScreen } from './home/HomeScreen';
import { InkScreen } from './ink/InkScreen';
import { MaterialScreen } from './material/MaterialScreen';
import { PriceListScreen } from './price-list/PriceListScreen';
import { QuoteScreen } from './quote/QuoteScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TurnaroundScreen } from './turnaround/TurnaroundScreen';

const Stack = createStackNavigator();

export function Navigator() {
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: isMotionReduced ? 'fade' : undefined,
    // The default back-swipe zone of 50 pt overlaps the start of the sliders.
    gestureResponseDistance: spacing.xl,
  };
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="PriceList" component={PriceListScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Material" component={MaterialScreen} />
        <Stack.Screen name="Ink" component={InkScreen} />
        <Stack.Screen name="Fold" component={FoldScreen} />
        <Stack.Screen name="Turnaround" component={TurnaroundScreen} />
        <Stack.Screen name="FitChecker" component={FitCheckerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Quote" component={QuoteScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="BusinessDetails"
          component={BusinessDetailsScreen}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without a bounded height, FlashList mounts every row.
  card: { flex: 1, backgroundColor: colors.background },
});
