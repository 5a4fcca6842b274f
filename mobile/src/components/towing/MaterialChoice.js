import { BULK_MATERIALS } from '@towfolk/domain/catalog';
import { ChipChoice } from '../form';

const OPTIONS = Object.entries(BULK_MATERIALS).map(([value, { name }]) => ({ value, label: name }));

export function MaterialChoice({ label, value, onChange }) {
  return <ChipChoice options={OPTIONS} {...{ label, value, onChange }} />;
}
