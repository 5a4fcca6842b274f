import { ChipChoice, Field } from '../../../components/form';
import { VehicleClassChoice } from '../../../components/towing/VehicleClassChoice';
import { Divider, Section } from '../../../components/ui';
import { HitchChoice, PlugChoice } from './HardwareChoices';
import { RatingsGuide } from './RatingsGuide';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const PoundsField = (props) => <Field suffix="lb" inputMode="numeric" {...props} />;

export function VehicleFields({ form }) {
  return (
    <>
      <Section title="What do you drive?" hint="Pick the nearest, and skip what you don’t know.">
        <Field form={form} name="vehicleClass" as={VehicleClassChoice} />
      </Section>
      <HitchChoice form={form} />
      <Field form={form} name="plug" as={PlugChoice} />
      <Field
        form={form}
        name="brakeController"
        as={ChipChoice}
        label="Brake controller"
        options={YES_OR_NO}
        clearable
      />
      <Divider />
      <Section title="Your own ratings" hint="These replace our estimate for your kind of vehicle.">
        <RatingsGuide />
      </Section>
      <Field
        form={form}
        name="name"
        label="Make and model"
        placeholder="Like Ford F-150"
        autoCapitalize="words"
      />
      <PoundsField
        form={form}
        name="towRatingLb"
        label="Tow rating"
        hint="The lower of your manual’s figure and your hitch label’s."
      />
      <PoundsField
        form={form}
        name="tongueRatingLb"
        label="Tongue rating"
        hint="On the hitch’s label, as “max tongue weight”."
      />
      <Divider />
      <PoundsField
        form={form}
        name="loadLb"
        label="What your load weighs"
        hint="At most, roughly: a riding mower 1,000 lb, a one-bedroom move 2,000 lb, a yard of gravel 3,000 lb, a sedan 4,500 lb."
      />
    </>
  );
}
