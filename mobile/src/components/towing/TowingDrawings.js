import { drawHitch, drawHookupPart, drawPlug, drawVehicle } from '@towfolk/domain/drawings';
import { memo } from 'react';
import { useScheme } from '../../theme';
import { Drawing } from '../ui';

export const HARDWARE_DRAWING_SIZE = { width: 78, aspectRatio: 3 / 2 };

export const VehicleDrawing = memo(function VehicleDrawing({ vehicleClass, width }) {
  return (
    <Drawing
      xml={drawVehicle(vehicleClass, { scheme: useScheme() })}
      width={width}
      aspectRatio={12 / 5}
    />
  );
});

/** A close-up of one of a `hitch`, a `plug` or a hookup `part`. */
export const HardwareDrawing = memo(function HardwareDrawing({ hitch, plug, part }) {
  const options = { scheme: useScheme() };
  if (hitch) return <Drawing xml={drawHitch(hitch, options)} {...HARDWARE_DRAWING_SIZE} />;
  if (plug) return <Drawing xml={drawPlug(plug, options)} {...HARDWARE_DRAWING_SIZE} />;
  return <Drawing xml={drawHookupPart(part, options)} {...HARDWARE_DRAWING_SIZE} />;
});
