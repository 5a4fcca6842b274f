import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/layout';
import { Button, EmptyState, ListRow, Notice, RowGroup } from '../../components/ui';
import { useViewer } from '../../stores/session';

export function SuspendedScreen() {
  const navigation = useNavigation();
  const { suspensionReason } = useViewer();
  const footer = (
    <Button title="Talk to support" onPress={() => navigation.navigate('ContactSupport')} />
  );
  return (
    <Screen title="Your account" closes footer={footer}>
      <EmptyState
        icon="pause"
        tone="bad"
        title="Your account is suspended"
        message="You can’t book or list a trailer for now. If you think this is a mistake, talk to us."
      />
      {suspensionReason ? <Notice tone="bad" title="Why" message={suspensionReason} /> : null}
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="Your trips are still here"
          detail="Open them for addresses, inspections and receipts"
          onPress={() => navigation.popTo('Tabs', { screen: 'Trips' })}
        />
      </RowGroup>
    </Screen>
  );
}
