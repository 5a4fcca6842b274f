import { EXTRA_PERIODS, listExtraSuggestions, MAX_EXTRAS } from '@towfolk/domain/extras';
import { ChipChoice, optionsOf } from '../../../components/form';
import { Chip, IconLine, Row, Section } from '../../../components/ui';
import { newId } from '../../../services/ids';
import { EditorField } from '../components/EditorField';
import { joinItemNames, PricedItemCard } from '../components/PricedItemCard';

const renderPeriodField = (bindField) => (
  <EditorField
    {...bindField('per')}
    as={ChipChoice}
    label="Charged"
    options={optionsOf(EXTRA_PERIODS)}
  />
);

function ExtraFields({ form }) {
  const { extras } = form.values;
  const addExtra = ({ name, per }) =>
    form.change({ extras: [...extras, { id: newId(), name, priceCents: '', per }] });
  return (
    <>
      {extras.map(({ id }, index) => (
        <PricedItemCard
          key={id}
          {...{ form, index }}
          name="extras"
          noun="Extra"
          nameLabel="What it is"
          renderFields={renderPeriodField}
        />
      ))}
      {extras.length < MAX_EXTRAS && (
        <Section title="Add an extra">
          <Row wrap>
            {listExtraSuggestions({ ...form.listing, extras }).map((suggestion) => (
              <Chip
                key={suggestion.name}
                icon="add"
                title={suggestion.name}
                onPress={() => addExtra(suggestion)}
              />
            ))}
            <Chip
              icon="add"
              title="Something else"
              onPress={() => addExtra({ name: '', per: 'trip' })}
            />
          </Row>
        </Section>
      )}
      <IconLine icon="information-circle-outline">
        Each extra that a renter adds is on both inspections’ checklists.
      </IconLine>
    </>
  );
}

export const extras = {
  group: 'pricing',
  rank: 20,
  name: 'Extras',
  icon: 'bag-add-outline',
  summarize: ({ values }) => joinItemNames(values.extras) || 'None · Rent out straps and gear',
  lead: 'Rent out gear with the trailer. Renters add it at checkout, and you keep the whole price.',
  fields: ['extras'],
  Fields: ExtraFields,
};
