import { HITCHES, PLUGS } from '@towfolk/domain/catalog';
import { ChipChoice, Field, optionsOf } from '../../../components/form';
import { Divider } from '../../../components/ui';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const PoundsField = (props) => <Field suffix="lb" inputMode="numeric" {...props} />;

export function VehicleFields({ form }) {
  return (
    <>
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
      <Field
        form={form}
        name="hitches"
        as={ChipChoice}
        label="Hitches you have"
        options={optionsOf(HITCHES)}
        multiple
      />
      <Field
        form={form}
        name="plug"
        as={ChipChoice}
        label="Plug"
        hint="If you have a 7-way and a flat one, choose 7-way."
        options={optionsOf(PLUGS)}
        clearable
      />
      <Field
        form={form}
        name="brakeController"
        as={ChipChoice}
        label="Brake controller"
        options={YES_OR_NO}
        clearable
      />
      <Divider />
      <PoundsField
        form={form}
        name="loadLb"
        label="What your load weighs"
        hint="Roughly: a riding mower 600 lb, a one-bedroom move 2,000 lb, a yard of gravel 2,800 lb, a midsize car 3,500 lb."
      />
    </>
  );
}
