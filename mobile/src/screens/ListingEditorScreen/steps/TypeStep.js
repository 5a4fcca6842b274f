import { describeUsualSize, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { FieldFrame } from '../../../components/form';
import { TypeGrid } from '../../../components/search';
import { Notice } from '../../../components/ui';
import { FieldAnchor } from '../components/EditorField';

function TypeNote({ type }) {
  const { length, payload } = describeUsualSize(type);
  const message = length
    ? `Usually ${length} long, carrying ${payload}.`
    : 'You’ll say what it is next.';
  return <Notice icon="cube-outline" title={TRAILER_TYPES[type].hauls} message={message} />;
}

export function TypeStep({ form }) {
  const { type: selectedType, specs } = form.values;
  // Without `specs` in the update, the server would drop those that both types have.
  const selectType = (type) => form.change({ type, specs });
  return (
    <FieldAnchor form={form} name="type" gap="lg">
      <FieldFrame error={form.errorAt('type')}>
        <TypeGrid value={selectedType} onSelect={selectType} />
      </FieldFrame>
      {selectedType && <TypeNote type={selectedType} />}
    </FieldAnchor>
  );
}
