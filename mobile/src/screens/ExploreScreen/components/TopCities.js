import { formatTrailerTally } from '@towfolk/domain/search';
import { Loaded } from '../../../components/layout';
import { Card, IconLine, Row, Section, Text } from '../../../components/ui';
import { useTopCities } from '../../../hooks/useSearchResults';
import { choosePlace } from '../../../stores/search';
import { styles } from '../ExploreScreen.styles';

function CityCard({ city }) {
  return (
    <Card gap="xxs" style={styles.city} onPress={() => choosePlace(city)}>
      <Text variant="strong">{city.label}</Text>
      <IconLine icon="location" iconColor="brandText">
        {formatTrailerTally(city)}
      </IconLine>
    </Card>
  );
}

export function TopCities() {
  const cities = useTopCities();
  if (cities.data?.items.length === 0) return null;
  return (
    <Section title="Cities with the most trailers">
      <Loaded query={cities} skeleton={[66, 66]}>
        {({ items }) => (
          <Row wrap align="stretch">
            {items.map((city) => (
              <CityCard key={city.label} city={city} />
            ))}
          </Row>
        )}
      </Loaded>
    </Section>
  );
}
