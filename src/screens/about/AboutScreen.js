import { Image, StyleSheet, View } from 'react-native';
import { version } from '../../../app.json';
import appIcon from '../../../assets/icon.png';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen, ScrollBody } from '../../components/Screen';
import { Caption, Heading, Text } from '../../components/Text';
import { aboutStrings } from '../../strings/about';
import { commonStrings } from '../../strings/common';
import { spacing } from '../../theme';

export function AboutScreen() {
  return (
    <Screen title={aboutStrings.title}>
      <ScrollBody>
        <View style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.appIcon} />
          <Heading variant="total" isCentered>
            {commonStrings.appName}
          </Heading>
          <Text isCentered>{aboutStrings.formatVersion(version)}</Text>
          <Caption isCentered style={styles.origin}>
            {aboutStrings.origin}
          </Caption>
        </View>
        {aboutStrings.sections.map(({ icon, title, text }) => (
          <Card key={title} style={styles.section}>
            <Row style={styles.section}>
              <Icon name={icon} />
              <Heading style={styles.title}>{title}</Heading>
            </Row>
            <Text>{text}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.xs, padding: spacing.lg },
  appIcon: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    marginBottom: spacing.sm,
  },
  origin: { maxWidth: 240, alignSelf: 'center' },
  section: { gap: spacing.sm },
  title: { flexShrink: 1 },
});
