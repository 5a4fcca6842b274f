import { LOADS, TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { Screen } from '../../components/layout';
import { TypeSummary } from '../../components/search';
import { Card, Column, LoadDrawing, Row, Section, Text } from '../../components/ui';
import { useShowSearch } from '../../hooks/useShowSearch';
import { maxFontScale } from '../../theme';
import { styles } from './TypeGuideScreen.styles';

export function TypeGuideScreen({ navigation }) {
  const showSearch = useShowSearch();
  return (
    <Screen title="Trailer guide">
      <Column gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          What are you hauling?
        </Text>
        <Text color="muted">Pick one, and we’ll find its trailer.</Text>
      </Column>
      <Row wrap gap="md" align="stretch">
        {Object.entries(LOADS).map(([loadId, { name }]) => (
          <Card
            key={loadId}
            gap="sm"
            style={styles.load}
            onPress={() => navigation.navigate('LoadGuide', { loadId })}
          >
            <LoadDrawing load={loadId} width={132} />
            <Text variant="label" center maxFontSizeMultiplier={maxFontScale.limited}>
              {name}
            </Text>
          </Card>
        ))}
      </Row>
      <Section title="Every type of trailer" hint="With its usual length and capacity">
        {TRAILER_TYPE_IDS.map((type) => (
          <Card key={type} onPress={() => showSearch({ type })}>
            <TypeSummary type={type} />
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
