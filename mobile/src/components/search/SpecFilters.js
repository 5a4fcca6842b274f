import { specsOf } from '@towfolk/domain/catalog';
import { formatAtLeast } from '@towfolk/domain/search';
import { ChipChoice, optionsOf } from '../form';

const choicesFor = ({ options, steps, unit }) =>
  options
    ? optionsOf(options)
    : steps.map((value) => ({ value, label: formatAtLeast(value, unit) }));

/** The key specs of one type. `value` maps spec ids to what is asked of them. */
export function SpecFilters({ type, value, onChange }) {
  const keySpecs = specsOf(type).filter((spec) => spec.key);
  const flags = keySpecs.filter(({ kind }) => kind === 'flag');
  const requireFlags = (ids) =>
    onChange({ ...value, ...Object.fromEntries(flags.map(({ id }) => [id, ids.includes(id)])) });
  return (
    <>
      {keySpecs
        .filter(({ kind }) => kind !== 'flag')
        .map((spec) => (
          <ChipChoice
            key={spec.id}
            label={spec.label}
            options={choicesFor(spec)}
            value={value[spec.id]}
            onChange={(chosen) => onChange({ ...value, [spec.id]: chosen })}
            clearable
          />
        ))}
      {flags.length > 0 && (
        <ChipChoice
          label="Must have"
          options={flags.map(({ id, label }) => ({ value: id, label }))}
          value={flags.map(({ id }) => id).filter((id) => value[id])}
          onChange={requireFlags}
          multiple
        />
      )}
    </>
  );
}
