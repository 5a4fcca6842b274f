import {
  BRAKES,
  describeUsualSize,
  GEAR,
  HITCHES,
  PLUGS,
  specsOf,
  TRAILER_TYPES,
} from '@towfolk/domain/catalog';
import { preventLineBreaks } from '@towfolk/domain/format';
import { ChipChoice } from '../../../components/form';
import { Divider, Row, Section } from '../../../components/ui';
import { EditorField } from '../components/EditorField';

const AXLES = { 1: 'Single', 2: 'Tandem', 3: 'Triple' };

const chipsOf = (labels) => ({
  as: ChipChoice,
  options: Object.entries(labels).map(([value, label]) => ({ value, label })),
});

const SPEC_CONTROLS = {
  number: ({ unit, whole }) => ({ suffix: unit, inputMode: whole ? 'numeric' : 'decimal' }),
  choice: ({ options }) => ({ ...chipsOf(options), clearable: true }),
  text: ({ max }) => ({ limit: max }),
};

function OwnSpecs({ form }) {
  const { type, specs } = form.values;
  const flags = specsOf(type).filter(({ kind }) => kind === 'flag');
  const setFlags = (chosen) => {
    const stated = flags.map(({ id }) => [id, chosen.includes(id) || null]);
    form.change({ specs: { ...specs, ...Object.fromEntries(stated) } });
  };
  return (
    <>
      <Divider />
      <Section
        title={`About your ${TRAILER_TYPES[type].noun}`}
        hint="Optional. Renters filter by these, so each one helps you get found."
      />
      {specsOf(type)
        .filter(({ kind }) => kind !== 'flag')
        .map((spec) => (
          <EditorField
            key={spec.id}
            form={form}
            name="specs"
            part={spec.id}
            label={spec.label}
            {...SPEC_CONTROLS[spec.kind](spec)}
          />
        ))}
      {flags.length > 0 && (
        <ChipChoice
          multiple
          label="Features"
          options={flags.map(({ id, label }) => ({ value: id, label }))}
          value={flags.map(({ id }) => id).filter((id) => specs[id])}
          onChange={setFlags}
        />
      )}
    </>
  );
}

export function DetailsStep({ form }) {
  const { type } = form.values;
  const usual = type ? describeUsualSize(type) : {};
  const formatUsualRange = (range) => (range ? ` Usually ${preventLineBreaks(range)}.` : '');
  return (
    <>
      <EditorField
        form={form}
        name="lengthFt"
        label="Length"
        suffix="ft"
        inputMode="decimal"
        hint={`The deck, without the tongue.${formatUsualRange(usual.length)}`}
      />
      <EditorField
        form={form}
        name="capacityLb"
        label="Capacity"
        suffix="lb"
        inputMode="numeric"
        hint={`The load it can carry: GVWR minus empty weight.${formatUsualRange(usual.payload)}`}
      />
      <EditorField
        form={form}
        name="hitch"
        label="Hitch"
        hint="The ball size is stamped on the coupler."
        {...chipsOf(HITCHES)}
      />
      {type && <OwnSpecs form={form} />}
      <Divider />
      <Section
        title="Towing and gear"
        hint="Optional. With these, renters can check that their vehicle can tow it."
      />
      <Row gap="md" align="flex-start">
        <EditorField
          grow
          form={form}
          name="emptyWeightLb"
          label="Empty weight"
          suffix="lb"
          inputMode="numeric"
        />
        <EditorField
          grow
          form={form}
          name="deckWidthIn"
          label="Deck width"
          suffix="in"
          inputMode="decimal"
        />
      </Row>
      <EditorField form={form} name="axles" label="Axles" clearable {...chipsOf(AXLES)} />
      <EditorField form={form} name="brakes" label="Brakes" clearable {...chipsOf(BRAKES)} />
      <EditorField form={form} name="plug" label="Light plug" clearable {...chipsOf(PLUGS)} />
      <EditorField form={form} name="gear" label="Included gear" multiple {...chipsOf(GEAR)} />
    </>
  );
}
