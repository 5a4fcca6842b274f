import { useLinkTo } from '@react-navigation/native';
import { Screen } from '../../components/layout';
import { OutboxCard } from '../../components/outbox/OutboxCard';
import { Column, EmptyState, Text } from '../../components/ui';
import { useOutboxItems } from '../../services/outbox';

export function OutboxScreen() {
  const linkTo = useLinkTo();
  const items = useOutboxItems();
  const refusedFirst = [...items].sort((a, b) => Boolean(b.refusal) - Boolean(a.refusal));
  return (
    <Screen title="Waiting to send">
      {items.length ? (
        <Column gap="md">
          <Text color="muted">
            These are saved on your phone, and go out whenever Towfolk is open with a connection.
          </Text>
          {refusedFirst.map((item) => (
            <OutboxCard key={item.id} item={item} onOpen={item.link && (() => linkTo(item.link))} />
          ))}
        </Column>
      ) : (
        <EmptyState
          icon="cloud-done-outline"
          tone="good"
          title="Everything is sent"
          message="Messages and inspections that you make without a signal wait here until it’s back."
        />
      )}
    </Screen>
  );
}
