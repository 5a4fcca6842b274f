import { Loaded } from '../../../components/layout';
import { Button, Card, Column, IconLine, Row, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useCalendarFeed, useCalendarFeedReset } from '../../../hooks/useCalendarSync';
import { copyText } from '../../../services/clipboard';
import { confirm } from '../../../stores/question';
import { useTimeAgo } from '../useTimeAgo';

const RESET_QUESTION = {
  title: 'Reset the link?',
  message:
    'The old link stops working. Paste the new one into every site that used it, or they will miss your Towfolk trips.',
  confirmLabel: 'Reset link',
  destructive: true,
};

function LastRead({ at }) {
  return (
    <IconLine icon="checkmark-circle" iconColor="good">{`Last read ${useTimeAgo(at)}`}</IconLine>
  );
}

export function FeedCard({ listingId }) {
  const copy = useAction(copyText, { success: 'Link copied' });
  const reset = useCalendarFeedReset(listingId);
  return (
    <Loaded query={useCalendarFeed(listingId)} skeleton={[200]}>
      {({ url, lastReadAt }) => (
        <Card>
          <Text variant="caption" selectable numberOfLines={2}>
            {url}
          </Text>
          <Row>
            <Button
              grow
              compact
              kind="secondary"
              icon="copy-outline"
              title="Copy link"
              onPress={() => copy.run(url)}
            />
            <Button
              compact
              kind="secondary"
              title="Reset"
              busy={reset.busy}
              onPress={async () => (await confirm(RESET_QUESTION)) && reset.run()}
            />
          </Row>
          <Column gap="xs">
            <IconLine icon="lock-closed-outline">
              It shows booked and blocked days, with no names or notes.
            </IconLine>
            {lastReadAt ? (
              <LastRead at={lastReadAt} />
            ) : (
              <IconLine icon="time-outline">No site has read it yet.</IconLine>
            )}
          </Column>
        </Card>
      )}
    </Loaded>
  );
}
