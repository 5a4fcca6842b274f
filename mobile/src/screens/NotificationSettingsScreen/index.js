import { NOTIFICATION_KINDS } from '@towfolk/domain/notifications';
import { Loaded, Screen } from '../../components/layout';
import { Text } from '../../components/ui';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { useViewer } from '../../stores/session';
import { SettingsGrid } from './components/SettingsGrid';

const KINDS = Object.entries(NOTIFICATION_KINDS).map(([id, kind]) => ({ id, ...kind }));
const SECTIONS = [...new Set(KINDS.map(({ section }) => section))];

export function NotificationSettingsScreen() {
  const email = useViewer()?.email;
  const { query, change } = useNotificationSettings();
  return (
    <Screen title="Notification settings">
      <Text color="muted">
        {`Everything shows under the bell in Inbox. Choose what also comes as a push, or by e-mail${email ? ` to ${email}` : ''}.`}
      </Text>
      <Loaded query={query} skeleton={[150, 400]}>
        {(settings) =>
          SECTIONS.map((title) => (
            <SettingsGrid
              key={title}
              title={title}
              kinds={KINDS.filter(({ section }) => section === title)}
              settings={settings}
              onChange={change}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
