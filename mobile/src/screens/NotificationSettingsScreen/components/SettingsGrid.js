import { NOTIFICATION_CHANNELS } from '@towfolk/domain/notifications';
import { CheckMark } from '../../../components/form';
import { ListRow, Row, RowGroup, Section, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../NotificationSettingsScreen.styles';

const CHANNELS = Object.entries(NOTIFICATION_CHANNELS);

function ChannelBoxes({ kind, enabledBy, onChange }) {
  const styles = useStyles();
  return (
    <Row gap={null} style={styles.boxes}>
      {CHANNELS.map(([channel, name]) => {
        const enabled = enabledBy[channel];
        return (
          <Tappable
            key={channel}
            role="checkbox"
            aria-checked={enabled}
            label={`${kind.label}: ${name}`}
            disabled={kind.alwaysOn}
            onPress={() => onChange({ kind: kind.id, channel, enabled: !enabled })}
            style={styles.box}
          >
            <CheckMark checked={enabled} disabled={kind.alwaysOn} />
          </Tappable>
        );
      })}
    </Row>
  );
}

/** A row for each kind, a column for each channel. */
export function SettingsGrid({ title, kinds, settings, onChange }) {
  const styles = useStyles();
  const channelNames = (
    <Row gap={null} aria-hidden style={styles.channelNames}>
      {CHANNELS.map(([channel, name]) => (
        <Text
          key={channel}
          variant="tag"
          color="muted"
          center
          maxFontSizeMultiplier={1.3}
          style={styles.channelName}
        >
          {name}
        </Text>
      ))}
    </Row>
  );
  return (
    <Section title={title} action={channelNames}>
      <RowGroup>
        {kinds.map((kind) => (
          <ListRow
            key={kind.id}
            title={kind.label}
            detail={kind.detail}
            trailing={
              <ChannelBoxes kind={kind} enabledBy={settings[kind.id]} onChange={onChange} />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
