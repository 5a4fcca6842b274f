import { useNavigation } from '@react-navigation/native';
import { planLoad } from '@towfolk/domain/loads';
import { useState } from 'react';
import { Screen } from '../../../components/layout';
import { ArticleLinks } from '../../../components/towing/ArticleLinks';
import { FIT_STATUSES } from '../../../components/towing/towStatuses';
import { Button, Column, Icon, Notice, Row, Text } from '../../../components/ui';
import { useLoad, useTowVehicle } from '../../../stores/towVehicle';
import { AdviceCard } from './AdviceCard';
import { BalanceFigures } from './BalanceFigures';
import { FillFigure } from './FillFigure';

const NO_LOAD_HEADING = { title: 'How to load it', text: 'Add your load to see whether it fits.' };

function Heading({ status, title, text }) {
  const { icon, tone } = FIT_STATUSES[status] ?? {};
  return (
    <Column gap="xxs">
      <Row>
        {icon && <Icon name={icon} size={26} color={tone} />}
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      <Text color="muted">{text}</Text>
    </Column>
  );
}

export function LoadPlan({ trailer, isDelivered }) {
  const navigation = useNavigation();
  const load = useLoad();
  const vehicle = useTowVehicle();
  // A material to compare, which leaves the saved load as it is.
  const [material, setMaterial] = useState();
  const { verdict, balance, fill, advice, notes } = planLoad(
    { load, vehicle, material, isDelivered },
    trailer,
  );

  function editLoad() {
    setMaterial(undefined);
    navigation.navigate('Load', { trailerType: trailer.type });
  }

  const footer = verdict ? (
    <Button title="Change the load" kind="secondary" onPress={editLoad} />
  ) : (
    <Button title="Add your load" onPress={editLoad} />
  );
  return (
    <Screen title="Load plan" footer={footer}>
      <Heading {...(verdict ?? NO_LOAD_HEADING)} />
      <Column gap="md">
        {balance && <BalanceFigures trailer={trailer} balance={balance} />}
        {fill && <FillFigure trailer={trailer} fill={fill} onChangeMaterial={setMaterial} />}
        {notes.map((note) => (
          <Notice key={note} tone="brand" message={note} />
        ))}
        {advice && <AdviceCard advice={advice} />}
        <ArticleLinks slugs={[advice?.articleSlug ?? 'loading']} />
      </Column>
    </Screen>
  );
}
