import { IDENTIFICATION_FIELDS, summarizeIdentification } from '@towfolk/domain/listings';
import { EditorField } from '../components/EditorField';

const CODE_INPUT = { optional: true, autoCapitalize: 'characters', autoCorrect: false };

const IdentificationFields = ({ form }) => (
  <>
    <EditorField form={form} name="plate" label="License plate" {...CODE_INPUT} />
    <EditorField
      form={form}
      name="vin"
      label="VIN"
      hint="Usually on a sticker near the tongue, on the left."
      {...CODE_INPUT}
    />
    <EditorField
      form={form}
      name="tireSize"
      label="Tire size"
      hint="On the sidewall, like ST205/75R15."
      {...CODE_INPUT}
    />
    <EditorField form={form} name="spareLocation" label="Where the spare is" optional />
  </>
);

export const identification = {
  group: 'management',
  rank: 20,
  name: 'Plate, VIN and tires',
  icon: 'barcode-outline',
  lead: 'For a renter with a flat or at a traffic stop. Only booked renters see these, and the plate and VIN only from their pickup day.',
  fields: Object.keys(IDENTIFICATION_FIELDS),
  Fields: IdentificationFields,
  summarize: ({ listing }) => summarizeIdentification(listing),
};
