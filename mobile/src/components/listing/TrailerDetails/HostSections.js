import { GEAR, listSpecs } from '@towfolk/domain/catalog';
import { formatFacts } from '@towfolk/domain/format';
import { formatMiles } from '@towfolk/domain/search';
import { StyleSheet } from 'react-native';
import { getPublicPoint } from '../../../hooks/useTrailerDistance';
import { typography } from '../../../theme';
import { AreaMap } from '../../map';
import { Column, Icon, Row, Section, Text } from '../../ui';
import { SheetRow } from './SheetRow';
import { Specs } from './Specs';

const AREA_MAP_HEIGHT = 280;

function Point({ icon, color, style, children }) {
  return (
    <Row align="flex-start" style={style}>
      <Icon name={icon} size={18} color={color} style={styles.bullet} />
      <Text>{children}</Text>
    </Row>
  );
}

function IncludedGear({ gear }) {
  if (gear.length === 0) return null;
  return (
    <Section title="Included gear">
      <Row wrap align="flex-start">
        {gear.map((id) => (
          <Point key={id} icon="checkmark-circle" color="good" style={styles.gear}>
            {GEAR[id]}
          </Point>
        ))}
      </Row>
    </Section>
  );
}

export function DetailsRow({ listing }) {
  const { description, gear } = listing;
  const specs = listSpecs(listing);
  const summary =
    description || formatFacts([...specs.map(({ label }) => label), ...gear.map((id) => GEAR[id])]);
  return (
    <SheetRow icon="list-outline" title="Details and specs" detail={summary} detailLineCount={2}>
      {description ? <Text>{description}</Text> : null}
      {summary ? null : <Text color="muted">The host hasn’t added more details.</Text>}
      <Specs specs={specs} />
      <IncludedGear gear={gear} />
    </SheetRow>
  );
}

export const listRules = ({ rules }) =>
  rules
    .split('\n')
    .filter((rule) => rule.trim())
    .map((rule) => rule.replace(/^\s*[-*•]\s+/, ''));

const RULES_TITLE = 'The host’s rules';

const RuleList = ({ rules }) => (
  <Column gap="sm">
    {rules.map((rule, index) => (
      <Point key={index} icon="alert-circle-outline" color="muted">
        {rule}
      </Point>
    ))}
  </Column>
);

export function Rules({ listing, title = RULES_TITLE }) {
  const rules = listRules(listing);
  if (rules.length === 0) return null;
  return (
    <Section title={title}>
      <RuleList rules={rules} />
    </Section>
  );
}

export const RulesRow = ({ rules }) => (
  <SheetRow icon="alert-circle-outline" title={RULES_TITLE} detail={rules.join(' ')}>
    <RuleList rules={rules} />
  </SheetRow>
);

/** `distance` is from useTrailerDistance. The map mounts only once the sheet opens. */
export function PickupAreaRow({ listing, distance }) {
  const area = `Near ${listing.approxCity}`;
  const detail = distance ? `${formatMiles(distance.miles)} from ${distance.originName}` : area;
  return (
    <SheetRow icon="map-outline" title="Pickup area" detail={detail}>
      <Text color="muted">{`${area}. You get the address once your trip is booked.`}</Text>
      <AreaMap {...getPublicPoint(listing)} height={AREA_MAP_HEIGHT} />
    </SheetRow>
  );
}

const styles = StyleSheet.create({
  bullet: { lineHeight: typography.body.lineHeight },
  gear: { width: '48%' },
});
