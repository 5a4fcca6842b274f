import { useNavigation } from '@react-navigation/native';
import { drawFillLine } from '@towfolk/domain/drawings';
import { MaterialChoice } from '../../../components/towing/MaterialChoice';
import { Button, Card } from '../../../components/ui';
import { useScheme } from '../../../theme';
import { PlanCaption, PlanFigure } from './PlanFigure';

export function FillFigure({ trailer, fill, onChangeMaterial }) {
  const navigation = useNavigation();
  const scheme = useScheme();
  const { title, text } = fill;
  return (
    <>
      {fill.boxShare == null ? (
        <Card>
          <PlanCaption title={title} text={text} />
        </Card>
      ) : (
        <PlanFigure drawing={drawFillLine(trailer, fill, { scheme })} title={title} text={text} />
      )}
      {fill.limitedBy === 'vehicleClass' && (
        <Button
          title="Enter my tow rating"
          kind="secondary"
          onPress={() => navigation.navigate('TowVehicle')}
        />
      )}
      <MaterialChoice
        label="Show the limit for"
        value={fill.material}
        onChange={onChangeMaterial}
      />
    </>
  );
}
