import { MAX_FEES } from '@towfolk/domain/pricing';
import { Chip, IconLine, Row, Section } from '../../../components/ui';
import { newId } from '../../../services/ids';
import { joinItemNames, PricedItemCard } from '../components/PricedItemCard';

const COMMON_FEE_NAMES = ['Cleaning', 'Dumping a load', 'Missing gear', 'Lost key'];

function FeeFields({ form }) {
  const { fees } = form.values;
  const addFee = (name) => form.change({ fees: [...fees, { id: newId(), name, priceCents: '' }] });
  const unusedNames = COMMON_FEE_NAMES.filter((name) => !fees.some((fee) => fee.name === name));
  return (
    <>
      {fees.map((fee, index) => (
        <PricedItemCard
          key={fee.id}
          {...{ form, index }}
          name="fees"
          noun="Fee"
          nameLabel="What it’s for"
        />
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
  summarize: ({ values }) => joinItemNames(values.fees) || 'None · For cleaning or a lost key',
  lead: 'Renters see this list before they book. You bill a fee only when it’s due, with a photo.',
  fields: ['fees'],
  Fields: FeeFields,
};
