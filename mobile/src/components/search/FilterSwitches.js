import { describeLoad } from '@towfolk/domain/loads';
import { Fragment } from 'react';
import { Field, SwitchRow } from '../form';
import { Column, Divider, ListRow } from '../ui';

const VEHICLE_SWITCH = {
  name: 'fitsVehicle',
  icon: 'car-sport-outline',
  label: 'Fits my vehicle',
  detail: 'Hides trailers that it can’t tow',
};

const listSwitches = ({ load, vehicle }) =>
  [
    {
      name: 'instantBook',
      icon: 'flash-outline',
      label: 'Instant book',
      detail: 'No waiting for the host’s answer',
    },
    {
      name: 'delivers',
      icon: 'car-outline',
      label: 'Delivers here',
      detail: 'To the ZIP code nearest this search',
    },
    load && {
      name: 'fitsLoad',
      icon: 'cube-outline',
      label: 'Fits my load',
      detail: describeLoad(load),
    },
    vehicle && !vehicle.hasNoHitch && VEHICLE_SWITCH,
  ].filter(Boolean);

/** The filter sheet's on/off filters. Without a saved vehicle, its row calls `onDescribeVehicle`. */
export function FilterSwitches({ form, search, onDescribeVehicle }) {
  return (
    <Column>
      <Divider />
      {listSwitches(search).map((field) => (
        <Fragment key={field.name}>
          <Field form={form} as={SwitchRow} {...field} />
          <Divider />
        </Fragment>
      ))}
      {!search.vehicle && (
        <>
          <ListRow
            icon={VEHICLE_SWITCH.icon}
            title={VEHICLE_SWITCH.label}
            detail="Describe your vehicle first"
            onPress={onDescribeVehicle}
          />
          <Divider />
        </>
      )}
    </Column>
  );
}
