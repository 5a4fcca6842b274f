import { ScrollView, useWindowDimensions } from 'react-native';
import { Column, IconDisc, Illustration, Row, Text } from '../../../components/ui';
import { useStyles } from '../WelcomeTourScreen.styles';

// What the bars and the words need of the screen's height. The picture takes the rest.
const WORDS_HEIGHT = 480;
const SMALLEST_PICTURE = 180;

export function TourPage({ page: { illustration, title, points } }) {
  const room = useWindowDimensions().height - WORDS_HEIGHT;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={useStyles().page}>
      <Column align="center">
        <Illustration name={illustration} width={Math.max(SMALLEST_PICTURE, (room * 4) / 3)} />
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
