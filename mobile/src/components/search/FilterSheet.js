import { useNavigation } from '@react-navigation/native';
import { HITCHES } from '@towfolk/domain/catalog';
import { asTypedDollars, asTypedNumber } from '@towfolk/domain/input';
import { filterFormSchema, NO_FILTERS } from '@towfolk/domain/search';
import { useEffect, useEffectEvent } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeFilters } from '../../stores/search';
import { ChipChoice, Field, FieldFrame, optionsOf } from '../form';
import { Sheet } from '../layout';
import { Button, Row } from '../ui';
import { FilterMatchCount } from './FilterMatchCount';
import { FilterSwitches } from './FilterSwitches';
import { SpecFilters } from './SpecFilters';
import { TypeGrid } from './TypeGrid';

const asTyped = (filters) => ({
  ...filters,
  minCapacityLb: asTypedNumber(filters.minCapacityLb),
  minLengthFt: asTypedNumber(filters.minLengthFt),
  maxPriceCents: asTypedDollars(filters.maxPriceCents),
});

export function FilterSheet({ open, onClose, search }) {
  const navigation = useNavigation();
  const { filters } = search;
  function apply(changes) {
    changeFilters(changes);
    onClose();
  }
  function describeVehicle(changes) {
    apply(changes);
    navigation.navigate('TowVehicle', { enablesFilter: true });
  }
  const form = useSchemaForm(filterFormSchema, { defaultValues: asTyped(filters), save: apply });
  const startOver = useEffectEvent(() => form.reset(asTyped(filters)));
  useEffect(() => {
    if (open) startOver();
  }, [open]);

  const type = form.watch('type');
  function toggleType(pressedType) {
    form.setValue('type', pressedType === type ? null : pressedType);
    form.setValue('specs', {});
  }

  const footer = (
    <>
      {search.place && <FilterMatchCount form={form} search={search} />}
      <Row>
        <Button title="Clear all" kind="secondary" onPress={() => apply(NO_FILTERS)} />
        <Button title="Show trailers" grow onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title="Filters" footer={footer} tall>
      <FieldFrame label="Type">
        <TypeGrid value={type} onSelect={toggleType} />
      </FieldFrame>
      {type && <Field form={form} name="specs" as={SpecFilters} type={type} />}
      <FilterSwitches
        form={form}
        search={search}
        onDescribeVehicle={form.handleSubmit(describeVehicle)}
      />
      <Row align="flex-start" gap="md">
        <Field
          form={form}
          name="minCapacityLb"
          label="Min capacity"
          placeholder="Any"
          suffix="lb"
          inputMode="numeric"
          grow
        />
        <Field
          form={form}
          name="minLengthFt"
          label="Min length"
          placeholder="Any"
          suffix="ft"
          inputMode="decimal"
          grow
        />
      </Row>
      <Field
        form={form}
        name="maxPriceCents"
        label="Top price"
        placeholder="Any"
        prefix="$"
        suffix="a day"
        inputMode="decimal"
      />
      <Field
        form={form}
        name="hitch"
        as={ChipChoice}
        label="Hitch"
        options={optionsOf(HITCHES)}
        clearable
      />
    </Sheet>
  );
}
