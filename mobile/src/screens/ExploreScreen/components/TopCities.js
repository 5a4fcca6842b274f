import { formatTrailerTally } from '@towfolk/domain/search';
import { Loaded } from '../../../components/layout';
import { Card, Column, Picture, Row, Section, Text } from '../../../components/ui';
import { useTopCities } from '../../../hooks/useSearchResults';
import { choosePlace } from '../../../stores/search';
import { styles } from '../ExploreScreen.styles';

function CityCard({ city }) {
  return (
    <Card gap={null} style={styles.city} onPress={() => choosePlace(city)}>
      <Picture uri={city.photoUrl} style={styles.cityPhoto} />
      <Column style={styles.cityWords}>
        <Text variant="strong">{city.label}</Text>
        <Text variant="caption" color="muted">
          {formatTrailerTally(city)}
        </Text>
      </Column>
    </Card>
  );
}

export function TopCities() {
  const cities = useTopCities();
  if (cities.data?.items.length === 0) return null;
  return (
    <Section title="Cities with the most trailers">
      <Loaded query={cities} skeleton={[160, 160]}>
        {({ items }) => (
          <Row wrap spread align="stretch" gap={null} style={styles.cities}>
            {items.map((city) => (
              <CityCard key={city.label} city={city} />
            ))}
          </Row>
        )}
      </Loaded>
    </Section>
  );
}
