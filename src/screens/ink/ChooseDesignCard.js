import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { Heading, Text } from '../../components/Text';
import { inkStrings } from '../../strings/ink';
import { radii, spacing, tones } from '../../theme';

/**
 * Says why there is no estimate and leads to the Fit checker, at the optional
 * `side`. `tone` is a key of the theme's tones.
 */
export function ChooseDesignCard({ icon, tone, title, message, side }) {
  const navigation = useNavigation();
  const { color, fill } = tones[tone];
  return (
    <Card>
      <Row>
        <View style={[styles.iconTile, { backgroundColor: fill }]}>
          <Icon name={icon} size={28} color={color} />
        </View>
        <Fill>
          <Heading color={color}>{title}</Heading>
          <Text color="textSecondary">{message}</Text>
        </Fill>
      </Row>
      <Button
        variant="secondary"
        icon="image-outline"
        label={inkStrings.chooseDesign}
        onPress={() => navigation.navigate('FitChecker', { side })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  iconTile: { padding: spacing.lg, borderRadius: radii.field },
});
