import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { IconButton, Row, Text } from '../ui';

/** A screen opened by a link may have nothing behind it. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
}

export function BackButton({ closes, onPress, ...props }) {
  const goBack = useGoBack();
  return (
    <IconButton
      icon={closes ? 'close' : 'arrow-back'}
      label={closes ? 'Close' : 'Back'}
      onPress={onPress ?? goBack}
      {...props}
    />
  );
}

export function TopBar({ title, closes, onBack, action }) {
  return (
    <Row style={styles.bar}>
      <BackButton closes={closes} onPress={onBack} />
      <Text
        variant="header"
        role="heading"
        center
        grow
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function TabTitle({ title, action }) {
  return (
    <Row style={styles.tabTitle}>
      <Text variant="tabTitle" role="heading" grow>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.header, paddingHorizontal: space.sm },
  action: { minWidth: size.target, alignItems: 'flex-end' },
  tabTitle: {
    minHeight: size.target + space.xl,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});
