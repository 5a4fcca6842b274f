import { StyleSheet } from 'react-native';
import { Button, Card, Row } from '../../../components/ui';
import { EditorField } from './EditorField';

/**
 * Edits the item at `index` of the price list `name`. `renderFields(bindField)` adds fields after
 * the price; `bindField(key)` gives an EditorField its props for that key of the item.
 */
export function PricedItemCard({ form, name, index, noun, nameLabel, renderFields }) {
  const items = form.values[name];
  const item = items[index];
  const bindField = (key) => ({
    form,
    name,
    errorName: `${name}.${index}.${key}`,
    value: item[key],
    onChange: (value) =>
      form.change({
        [name]: items.map((other) => (other === item ? { ...item, [key]: value } : other)),
      }),
  });
  return (
    <Card role="group" aria-label={`${noun} ${index + 1}`}>
      <EditorField {...bindField('name')} label={nameLabel} />
      <EditorField {...bindField('priceCents')} label="Price" prefix="$" inputMode="decimal" />
      <Row wrap align="flex-end">
        {renderFields?.(bindField)}
        <Button
          title="Remove"
          icon="trash-outline"
          kind="plain"
          compact
          style={styles.removeButton}
          onPress={() => form.change({ [name]: items.filter((other) => other !== item) })}
        />
      </Row>
    </Card>
  );
}

export const joinItemNames = (items) => items.map(({ name }) => name).join(', ');

const styles = StyleSheet.create({ removeButton: { marginLeft: 'auto' } });
