import { RouteRow } from '../account/RouteRow';
import { IconDisc, RowGroup } from '../ui';

export const WaysToAsk = () => (
  <RowGroup>
    <RouteRow
      to="Assistant"
      leading={<IconDisc name="chatbubble-ellipses" />}
      title="Ask assistant"
      detail="Instant answers, even without signal"
    />
    <RouteRow
      to="ContactSupport"
      leading={<IconDisc name="headset" tone="good" />}
      title="Talk to support"
      detail="People answer seven days a week"
    />
  </RowGroup>
);
