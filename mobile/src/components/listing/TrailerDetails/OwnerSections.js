import { GEAR } from '@towfolk/domain/catalog';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { typography } from '../../../theme';
import { AreaMap } from '../../map';
import { Button, Column, Icon, Row, Section, Text } from '../../ui';

const FOLD_PAST_CHARACTERS = 420;
const FOLDED_LINES = 6;

function Point({ icon, color, style, children }) {
  return (
    <Row align="flex-start" style={style}>
      <Icon name={icon} size={18} color={color} style={styles.bullet} />
      <Text>{children}</Text>
    </Row>
  );
}

export function Description({ listing: { description } }) {
  const [unfolded, setUnfolded] = useState(false);
  if (!description) return null;
  const folded = !unfolded && description.length > FOLD_PAST_CHARACTERS;
  return (
    <Section title="About this trailer">
      <Column>
        <Text numberOfLines={folded ? FOLDED_LINES : undefined}>{description}</Text>
        {folded && (
          <Button
            title="Read more"
            kind="link"
            style={styles.more}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Column>
    </Section>
  );
}

export function IncludedGear({ listing: { gear } }) {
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

export function Rules({ listing, title = 'The owner’s rules' }) {
  const rules = listing.rules.split('\n').filter((rule) => rule.trim());
  if (rules.length === 0) return null;
  return (
    <Section title={title}>
      <Column gap="sm">
        {rules.map((rule, index) => (
          <Point key={index} icon="alert-circle-outline" color="muted">
            {rule.replace(/^\s*[-*•]\s+/, '')}
          </Point>
        ))}
      </Column>
    </Section>
  );
}

export function PickupArea({ listing }) {
  // An owner's own copy has the exact point too, but this page shows what the public sees.
  const { publicLat: lat = listing.lat, publicLng: lng = listing.lng, approxCity } = listing;
  if (lat == null || !approxCity) return null;
  return (
    <Section
      title="Pickup area"
      hint={`Near ${approxCity}. You get the address once your request is accepted.`}
    >
      <AreaMap lat={lat} lng={lng} />
    </Section>
  );
}

const styles = StyleSheet.create({
  bullet: { lineHeight: typography.body.lineHeight },
  more: { alignSelf: 'flex-start' },
  gear: { width: '48%' },
});
