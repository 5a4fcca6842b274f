import { View } from 'react-native';
import { Icon, Row, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../TripScreen.styles';

export function QuickActions({ tiles }) {
  const styles = useStyles();
  return (
    <Row align="flex-start">
      {tiles.map(({ icon, label, tileTitle, onPress }) => (
        <Tappable key={label} label={label} onPress={onPress} style={styles.quickAction}>
          <View style={styles.quickActionIcon}>
            <Icon name={icon} size={22} />
          </View>
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {tileTitle}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
