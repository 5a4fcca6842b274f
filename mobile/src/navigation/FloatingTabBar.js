import { View } from 'react-native';
import { useTabBarOffset } from '../components/layout';
import { CountBadge, Icon, Tappable, Text } from '../components/ui';
import { useStyles } from './FloatingTabBar.styles';
import { ROUTES } from './routes';

const useNoBadge = () => 0;

function TabButton({ name, selected, onPress }) {
  const styles = useStyles();
  const { icon, useBadgeCount = useNoBadge } = ROUTES[name].tab;
  const count = useBadgeCount();
  const color = selected ? 'brandText' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      label={count ? `${name}, ${count} new` : name}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={selected ? icon : `${icon}-outline`} size={23} color={color} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text variant="tag" color={color} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Tappable>
  );
}

export function FloatingTabBar({ state, navigation }) {
  const open = ({ key, name }) => {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  };
  return (
    <View role="tablist" style={[useStyles().bar, { bottom: useTabBarOffset() }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          selected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}
