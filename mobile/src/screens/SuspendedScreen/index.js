import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/layout';
import { Button, EmptyState, ListRow, RowGroup } from '../../components/ui';

export function SuspendedScreen() {
  const navigation = useNavigation();
  const footer = (
    <Button title="Talk to support" onPress={() => navigation.navigate('ContactSupport')} />
  );
  return (
    <Screen title="Your account" closes footer={footer}>
      <EmptyState
        icon="pause"
        tone="bad"
        title="Your account is suspended"
        message="You can’t book or list a trailer for now. Support can tell you why, and what would lift it."
      />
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
