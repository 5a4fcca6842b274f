import { BULK_MATERIALS } from '@towfolk/domain/catalog';
import { formatPounds } from '@towfolk/domain/format';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Field, SwitchRow } from '../../../components/form';
import { MaterialChoice } from '../../../components/towing/MaterialChoice';
import { Row, RowGroup } from '../../../components/ui';

const SIZE_FIELD_NAMES = ['lengthFt', 'widthIn', 'heightIn'];

const DecimalField = (props) => <Field inputMode="decimal" {...props} />;

export function LoadFields({ form }) {
  const material = useWatch({ control: form.control, name: 'material' });
  // A figure kept from another kind of load must stay editable.
  const [initialValues] = useState(form.getValues);
  const hasVolume = Boolean(material || initialValues.cubicYards);
  const hasSize = !material || SIZE_FIELD_NAMES.some((name) => initialValues[name]);
  return (
    <>
      {material && <Field form={form} name="material" as={MaterialChoice} label="Material" />}
      {hasVolume && (
        <DecimalField form={form} name="cubicYards" label="Amount" suffix="cubic yards" />
      )}
      <Field
        form={form}
        name="weightLb"
        label="What your load weighs"
        hint={
          material &&
          `If this is blank, we count ${formatPounds(BULK_MATERIALS[material].lbPerYard)} a yard.`
        }
        suffix="lb"
        inputMode="numeric"
      />
      {hasSize && (
        <>
          <Row align="flex-start" gap="md">
            <DecimalField form={form} name="lengthFt" label="Length" suffix="ft" grow />
            <DecimalField form={form} name="widthIn" label="Width" suffix="in" grow />
          </Row>
          <DecimalField
            form={form}
            name="heightIn"
            label="Height"
            hint="It matters only under a roof."
            suffix="in"
          />
          <RowGroup>
            <Field form={form} name="needsRamp" as={SwitchRow} label="It needs a ramp" />
          </RowGroup>
        </>
      )}
    </>
  );
}
