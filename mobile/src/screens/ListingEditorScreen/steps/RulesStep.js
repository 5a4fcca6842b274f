import { commonRulesFor } from '@towfolk/domain/listings';
import { CheckRow } from '../../../components/form';
import { RowGroup } from '../../../components/ui';
import { EditorField } from '../components/EditorField';

export function RulesStep({ form }) {
  const { type, rules } = form.values;
  // A rule chosen under another type stays on offer, or it couldn't be unchecked.
  const offered = [...new Set([...commonRulesFor(type), ...rules.common])];
  const setChecked = (rule, checked) => {
    const common = offered.filter((one) => (one === rule ? checked : rules.common.includes(one)));
    form.change({ rules: { ...rules, common } });
  };
  return (
    <>
      <RowGroup role="group" aria-label="Common rules">
        {offered.map((rule) => (
          <CheckRow
            key={rule}
            label={rule}
            value={rules.common.includes(rule)}
            onChange={(checked) => setChecked(rule, checked)}
          />
        ))}
      </RowGroup>
      <EditorField
        form={form}
        name="rules"
        part="own"
        errorName="rules"
        label="Your own rules"
        optional
        multiline
        hint="One to a line."
      />
    </>
  );
}
