import { formatPoundRange, VEHICLE_CLASSES } from '@towfolk/domain/towing';
import { PictureChoice } from './PictureChoice';
import { VehicleDrawing } from './TowingDrawings';

const OPTIONS = Object.entries(VEHICLE_CLASSES).map(([value, { name, examples }]) => ({
  value,
  label: name,
  detail: examples,
  picture: <VehicleDrawing vehicleClass={value} width={124} />,
}));

/** A second tap clears it to null. */
export function VehicleClassChoice({ value, onChange }) {
  const { plural, towRangeLb } = VEHICLE_CLASSES[value] ?? {};
  return (
    <PictureChoice
      groupLabel="Kind of vehicle"
      hint={
        value &&
        `Most ${plural} tow ${formatPoundRange(towRangeLb)}. Your own label has the last word.`
      }
      options={OPTIONS}
      columnCount={2}
      selectedValues={[value]}
      onPress={(pressed) => onChange(pressed === value ? null : pressed)}
    />
  );
}
