import { LOADS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatPounds } from '@towfolk/domain/format';
import { filtersForLoad, listActiveFilters } from '@towfolk/domain/search';
import { useState } from 'react';
import { CardChoice } from '../../components/form';
import { Screen } from '../../components/layout';
import { TypeSummary } from '../../components/search';
import {
  Button,
  Card,
  Column,
  Icon,
  IconLine,
  LoadDrawing,
  Notice,
  Section,
} from '../../components/ui';
import { useShowSearch } from '../../hooks/useShowSearch';
import { saveTowVehicle, useTowVehicle } from '../../stores/towVehicle';
import { TypeGuideScreen } from '../TypeGuideScreen';

function LoadGuide({ loadId }) {
  const showSearch = useShowSearch();
  const vehicle = useTowVehicle();
  const { name, question, sizes, tip } = LOADS[loadId];
  const [{ sizeIndex, typeIndex }, setChoice] = useState({ sizeIndex: 0, typeIndex: 0 });
  const { types, weightLb } = sizes[sizeIndex];
  const filters = filtersForLoad(sizes[sizeIndex], types[typeIndex]);
  const filterLabels = listActiveFilters(filters).map(({ label }) => label);

  function showTrailers() {
    // Otherwise the tow check would approve these trailers against the previous load's weight.
    if (vehicle) saveTowVehicle({ ...vehicle, loadLb: weightLb });
    showSearch(filters);
  }

  const footer = (
    <>
      <IconLine icon="options-outline">{filterLabels.join(' · ')}</IconLine>
      {vehicle && (
        <IconLine icon="car-outline">{`Your tow check will use a ${formatPounds(weightLb)} load.`}</IconLine>
      )}
      <Button title={`Show ${TRAILER_TYPES[filters.type].noun}s`} onPress={showTrailers} />
    </>
  );
  return (
    <Screen title={name} footer={footer}>
      <Column align="center">
        <LoadDrawing load={loadId} width={200} />
      </Column>
      <Section title={question} hint="These weights are rough. Check yours before you book.">
        <CardChoice
          options={sizes.map((size, value) => ({
            value,
            label: size.name,
            trailing: formatPounds(size.weightLb),
          }))}
          value={sizeIndex}
          onChange={(index) => setChoice({ sizeIndex: index, typeIndex: 0 })}
        />
      </Section>
      <Section title={types.length > 1 ? 'Trailers for it, best first' : 'The trailer for it'}>
        <Column gap="sm" role="radiogroup" aria-label="Trailer type">
          {types.map((type, index) => {
            const selected = index === typeIndex;
            return (
              <Card
                key={type}
                role="radio"
                aria-checked={selected}
                selected={selected}
                onPress={() => setChoice({ sizeIndex, typeIndex: index })}
              >
                <TypeSummary
                  type={type}
                  badge={selected && <Icon name="checkmark-circle" color="brandText" />}
                />
              </Card>
            );
          })}
        </Column>
      </Section>
      <Notice icon="bulb" title="Good to know" message={tip} />
    </Screen>
  );
}

/** A link to a load that the guide doesn't know shows the guide's start. */
export function LoadGuideScreen({ route, navigation }) {
  const { loadId } = route.params;
  if (!LOADS[loadId]?.sizes) return <TypeGuideScreen navigation={navigation} />;
  return <LoadGuide key={loadId} loadId={loadId} />;
}
