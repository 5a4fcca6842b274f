import { listTrailerFacts } from '@towfolk/domain/trips';
import { Card, Column, IconLine, Section, Text } from '../../../components/ui';

const FACT_NAMES = ['spare', 'tireSize', 'plate', 'vin'];

export const RoadsideFacts = ({ booking }) => (
  <Section title="This trailer">
    <Card>
      {listTrailerFacts(booking, FACT_NAMES).map(({ label, value }) => (
        <Column key={label} accessible>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant={value ? 'strong' : 'body'} selectable>
            {value ?? 'Ask the host'}
          </Text>
        </Column>
      ))}
    </Card>
    <IconLine icon="information-circle-outline">
      Towfolk has no roadside service. Ask whether your own plan covers a trailer.
    </IconLine>
  </Section>
);
