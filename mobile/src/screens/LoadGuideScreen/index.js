import { LOADS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatPounds } from '@towfolk/domain/format';
import { createLoad, formatLoadFigures, getLoadWeightLb } from '@towfolk/domain/loads';
import { CardChoice } from '../../components/form';
import { Screen } from '../../components/layout';
import { TypeSummary } from '../../components/search';
import {
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  LoadDrawing,
  Notice,
  RowGroup,
  Section,
} from '../../components/ui';
import { TypeGuideScreen } from '../TypeGuideScreen';
import { GuideVehicle } from './components/GuideVehicle';
import { useLoadGuide } from './useLoadGuide';

function TypeChoice({ types, value, onChange }) {
  return (
    <Column gap="sm" role="radiogroup" aria-label="Trailer type">
      {types.map((type) => {
        const selected = type === value;
        return (
          <Card
            key={type}
            role="radio"
            aria-checked={selected}
            selected={selected}
            onPress={() => onChange(type)}
          >
            <TypeSummary
              type={type}
              badge={selected && <Icon name="checkmark-circle" color="brandText" />}
            />
          </Card>
        );
      })}
    </Column>
  );
}

function LoadGuide({ category }) {
  const { name, question, sizes, tip } = LOADS[category];
  const { load, types, type, choosePreset, chooseType, editFigures, showTrailers } =
    useLoadGuide(category);
  const sizeOptions = sizes.map((size) => {
    const weightLb = getLoadWeightLb(size.id === load.preset ? load : createLoad(size.id));
    return { value: size.id, label: size.name, trailing: weightLb && formatPounds(weightLb) };
  });
  return (
    <Screen
      title={name}
      footer={<Button title={`Show ${TRAILER_TYPES[type].noun}s`} onPress={showTrailers} />}
    >
      <Column align="center">
        <LoadDrawing load={category} width={168} />
      </Column>
      <Section title={question} hint="These figures are rough. Check yours before you book.">
        <CardChoice options={sizeOptions} value={load.preset} onChange={choosePreset} />
        <RowGroup>
          <ListRow
            icon="create-outline"
            title="Edit size and weight"
            detail={formatLoadFigures(load)}
            onPress={editFigures}
          />
        </RowGroup>
      </Section>
      <GuideVehicle />
      <Section title={types.length > 1 ? 'Trailers for it, best first' : 'The trailer for it'}>
        <TypeChoice types={types} value={type} onChange={chooseType} />
      </Section>
      <Notice icon="bulb" title="Good to know" message={tip} />
    </Screen>
  );
}

/** A link to a load that the guide doesn't know shows the guide's start. */
export function LoadGuideScreen({ route, navigation }) {
  const { loadId } = route.params;
  if (!LOADS[loadId]?.sizes) return <TypeGuideScreen navigation={navigation} />;
  return <LoadGuide key={loadId} category={loadId} />;
}
