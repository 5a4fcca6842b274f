import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@towfolk/domain/format';
import { Chip, Column, Icon, ListRow, Row, RowGroup } from '../../../components/ui';
import { useUnread } from '../../../hooks/useUnread';
import { useOutboxItems } from '../../../services/outbox';
import { useStyles } from '../InboxScreen.styles';

function UnsentRow() {
  const navigation = useNavigation();
  const items = useOutboxItems();
  if (!items.length) return null;
  const refused = items.filter(({ refusal }) => refusal).length;
  const [icon, color, title] = refused
    ? ['alert-circle', 'bad', `${formatCount(refused, 'item')} couldn’t be sent`]
    : ['cloud-upload-outline', 'waiting', `${formatCount(items.length, 'item')} waiting to send`];
  return (
    <RowGroup>
      <ListRow
        leading={<Icon name={icon} size={22} color={color} />}
        title={title}
        onPress={() => navigation.navigate('Outbox')}
      />
    </RowGroup>
  );
}

export function InboxTools({ show, onShow }) {
  const { threads } = useUnread();
  const titles = { all: 'All', unread: threads ? `Unread ${threads}` : 'Unread' };
  return (
    <Column gap="md" style={useStyles().tools}>
      <Row role="radiogroup" aria-label="Show">
        {Object.entries(titles).map(([value, title]) => (
          <Chip
            key={value}
            role="radio"
            aria-checked={value === show}
            selected={value === show}
            title={title}
            onPress={() => onShow(value)}
          />
        ))}
      </Row>
      <UnsentRow />
    </Column>
  );
}
