import { LOADS } from '@towfolk/domain/catalog';
import { Button, Card, Chip, LoadDrawing, Row, Section, Text } from '../../../components/ui';

/** The categories that `trailerType` can carry, those that it suits best first. */
function listCategories(trailerType) {
  const isBestFor = ({ sizes }) => sizes.some(({ types }) => types[0] === trailerType);
  return Object.entries(LOADS)
    .filter(([, { carriers }]) => !trailerType || carriers.includes(trailerType))
    .sort(([, first], [, second]) => isBestFor(second) - isBestFor(first));
}

/** `onChoose` gets a preset's id, or null for something else. */
export function PresetChoices({ trailerType, onChoose }) {
  return (
    <Section title="What are you hauling?">
      {listCategories(trailerType).map(([category, { name, sizes }]) => (
        <Card key={category}>
          <Row gap="md">
            <LoadDrawing load={category} width={72} />
            <Text variant="strong">{name}</Text>
          </Row>
          <Row wrap>
            {sizes.map((size) => (
              <Chip key={size.id} title={size.name} onPress={() => onChoose(size.id)} />
            ))}
          </Row>
        </Card>
      ))}
      <Button title="Something else" kind="secondary" onPress={() => onChoose(null)} />
    </Section>
  );
}
