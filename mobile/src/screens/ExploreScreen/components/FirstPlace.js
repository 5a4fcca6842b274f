import { ScrollView } from 'react-native';
import { useBottomRoom } from '../../../components/layout';
import { Button, Card, Column, Illustration, Notice, Row, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { findDevicePlace } from '../../../services/location';
import { choosePlace } from '../../../stores/search';
import { styles } from '../ExploreScreen.styles';
import { TopCities } from './TopCities';

/** Explore before it knows where to look. `children` lead the page. */
export function FirstPlace({ locating, onTypePlace, children }) {
  const locate = useAction(findDevicePlace, { inlineError: true, onSuccess: choosePlace });
  const locationButtonProps = {
    title: 'Use my location',
    icon: 'navigate',
    busy: locating || locate.busy,
    onPress: locate.run,
  };
  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingBottom: useBottomRoom() }]}>
      {children}
      <Card style={styles.invitation}>
        <Row gap="md">
          <Column grow gap="xs">
            <Text variant="header" role="heading" aria-level={2}>
              Where do you need a trailer?
            </Text>
            <Text variant="caption" color="muted">
              Rent from verified hosts close by.
            </Text>
          </Column>
          <Illustration name="rent" width="43%" />
        </Row>
        <Column gap="sm">
          {locate.error ? (
            <>
              <Button title="Type a city or ZIP" onPress={onTypePlace} />
              <Notice tone="bad" message={locate.error.message} />
              <Button {...locationButtonProps} kind="secondary" />
            </>
          ) : (
            <>
              <Button {...locationButtonProps} />
              <Button title="Type a city or ZIP" kind="secondary" onPress={onTypePlace} />
            </>
          )}
        </Column>
      </Card>
      <TopCities />
    </ScrollView>
  );
}
