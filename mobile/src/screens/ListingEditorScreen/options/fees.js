import { formatCount } from '@towfolk/domain/format';
import { MAX_FEES } from '@towfolk/domain/pricing';
import { Button, Card, Chip, IconLine, Row, Section } from '../../../components/ui';
import { newId } from '../../../services/ids';
import { EditorField } from '../components/EditorField';

const COMMON_FEE_NAMES = ['Cleaning', 'Dumping a load', 'Missing gear', 'Lost key'];

function FeeCard({ form, fee, index }) {
  const { fees } = form.values;
  const bindField = (key) => ({
    form,
    name: 'fees',
    errorName: `fees.${index}.${key}`,
    value: fee[key],
    onChange: (value) =>
      form.change({
        fees: fees.map((other) => (other === fee ? { ...fee, [key]: value } : other)),
      }),
  });
  return (
    <Card role="group" aria-label={`Fee ${index + 1}`}>
      <EditorField {...bindField('name')} label="What it’s for" />
      <EditorField {...bindField('priceCents')} label="Price" prefix="$" inputMode="decimal" />
      <Row>
        <Button
          title="Remove"
          icon="trash-outline"
          kind="plain"
          compact
          onPress={() => form.change({ fees: fees.filter((other) => other !== fee) })}
        />
      </Row>
    </Card>
  );
}

function FeeFields({ form }) {
  const { fees } = form.values;
  const addFee = (name) => form.change({ fees: [...fees, { id: newId(), name, priceCents: '' }] });
  const unusedNames = COMMON_FEE_NAMES.filter((name) => !fees.some((fee) => fee.name === name));
  return (
    <>
      {fees.map((fee, index) => (
        <FeeCard key={fee.id} {...{ form, fee, index }} />
      ))}
      {fees.length < MAX_FEES && (
        <Section title="Add a fee">
          <Row wrap>
            {unusedNames.map((name) => (
              <Chip key={name} icon="add" title={name} onPress={() => addFee(name)} />
            ))}
            <Chip icon="add" title="Something else" onPress={() => addFee('')} />
          </Row>
        </Section>
      )}
      <IconLine icon="information-circle-outline">
        A trip keeps the list that it was booked with. Late days need no fee: we work them out for
        you.
      </IconLine>
    </>
  );
}

export const fees = {
  group: 'pricing',
  rank: 50,
  name: 'Fees after a trip',
  icon: 'receipt-outline',
  summarize: ({ values }) => (values.fees.length ? formatCount(values.fees.length, 'fee') : 'None'),
  lead: 'Renters see this list before they book. You bill a fee only when it’s due, with a photo.',
  fields: ['fees'],
  Fields: FeeFields,
};
