import { drawPlanSide, drawPlanTop } from '@towfolk/domain/drawings';
import { StyleSheet } from 'react-native';
import { LimitedFontScale, Row, Text } from '../../../components/ui';
import { useScheme } from '../../../theme';
import { PlanFigure } from './PlanFigure';

// The band is always ahead of the axle, so labels that end at one and start at the other can't overlap.
function SideLabels({ bandEndShare, axleShare }) {
  const bandLabelLayout = {
    width: `${bandEndShare * 100}%`,
    marginRight: `${(axleShare - bandEndShare) * 100}%`,
  };
  return (
    <Row gap={null} aria-hidden>
      <LimitedFontScale>
        <Text variant="tag" color="good" style={[styles.bandLabel, bandLabelLayout]}>
          Center it
        </Text>
        <Text variant="tick" color="muted">
          Axle
        </Text>
      </LimitedFontScale>
    </Row>
  );
}

export function BalanceFigures({ trailer, balance }) {
  const options = { scheme: useScheme() };
  const sideView = drawPlanSide(trailer, balance, options);
  return (
    <>
      <PlanFigure drawing={sideView} labels={<SideLabels {...sideView} />} {...balance.placement} />
      <PlanFigure drawing={drawPlanTop(trailer, balance, options)} {...balance.straps} />
    </>
  );
}

const styles = StyleSheet.create({ bandLabel: { textAlign: 'right' } });
