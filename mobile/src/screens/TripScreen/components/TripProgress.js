import { listTripStages } from '@towfolk/domain/trips';
import { Column, LimitedFontScale, ProgressBar, Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

export function TripProgress({ booking }) {
  const stages = listTripStages(booking, useNow());
  if (stages.length === 0) return null;
  const currentColor = booking.overdue || booking.lossCause ? 'bad' : 'brand';
  return (
    <Row gap="xs" align="flex-start">
      <LimitedFontScale>
        {stages.map(({ label, state, fraction }) => {
          const isCurrent = state === 'current';
          return (
            <Column key={label} grow gap="xs">
              <ProgressBar
                label={label}
                value={fraction}
                color={isCurrent ? currentColor : 'brand'}
              />
              <Text
                aria-hidden
                variant={isCurrent ? 'tag' : 'tick'}
                color={isCurrent ? 'text' : 'muted'}
              >
                {label}
              </Text>
            </Column>
          );
        })}
      </LimitedFontScale>
    </Row>
  );
}
