import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconDisc, Illustration, Row, Text } from '../../../components/ui';
import { useStyles } from '../WelcomeTourScreen.styles';

// The height of the header, the controls and the text. The illustration takes the remainder, so
// the titles of all pages align.
const RESERVED_HEIGHT = 480;
const MIN_ILLUSTRATION_HEIGHT = 135;

export function TourPage({ page: { illustration, title, points } }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const height = Math.max(MIN_ILLUSTRATION_HEIGHT, safeHeight - RESERVED_HEIGHT);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <Column align="center" style={[styles.illustration, { height }]}>
        <Illustration name={illustration} width={(height * 4) / 3} />
      </Column>
      <Text variant="tabTitle" role="heading">
        {title}
      </Text>
      <Column gap="md">
        {Object.entries(points).map(([icon, line]) => (
          <Row key={icon} gap="md">
            <IconDisc name={icon} size={36} />
            <Text grow>{line}</Text>
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}
