import { LOADS } from '@towfolk/domain/catalog';
import { formatPounds } from '@towfolk/domain/format';
import { createLoad, getLoadWeightLb } from '@towfolk/domain/loads';
import {
  Button,
  Column,
  ListRow,
  LoadDrawing,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../../components/ui';

/** The categories that `trailerType` can carry, those that it suits best first. */
function listCategories(trailerType) {
  const isBestFor = ({ sizes }) => sizes.some(({ types }) => types[0] === trailerType);
  return Object.entries(LOADS)
    .filter(([, { carriers }]) => !trailerType || carriers.includes(trailerType))
    .sort(([, first], [, second]) => isBestFor(second) - isBestFor(first));
}

function PresetRow({ preset: { id, name }, onChoose }) {
  const weightLb = getLoadWeightLb(createLoad(id));
  const weight = weightLb ? <Text color="muted">{formatPounds(weightLb)}</Text> : undefined;
  return <ListRow dense title={name} label={name} trailing={weight} onPress={() => onChoose(id)} />;
}

/** `onChoose` gets a preset's id, or null for something else. */
export function PresetChoices({ trailerType, onChoose }) {
  return (
    <Section title="What are you hauling?">
      {listCategories(trailerType).map(([category, { name, sizes }]) => (
        <Column key={category} gap="sm">
          <Row gap="md" align="flex-end">
            <LoadDrawing load={category} width={72} />
            <Text variant="strong">{name}</Text>
          </Row>
          <RowGroup>
            {sizes.map((size) => (
              <PresetRow key={size.id} preset={size} onChoose={onChoose} />
            ))}
          </RowGroup>
        </Column>
      ))}
      <Button title="Something else" kind="secondary" onPress={() => onChoose(null)} />
    </Section>
  );
}
