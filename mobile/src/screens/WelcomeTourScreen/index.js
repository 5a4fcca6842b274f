import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Pager, Screen, useColumnWidth, useTabBarOffset } from '../../components/layout';
import { BrandMark, Button, Column, Row, Text } from '../../components/ui';
import { useDismissKey } from '../../hooks/useDismissKey';
import { usePreferences } from '../../stores/preferences';
import { TourPage } from './components/TourPage';
import { TOUR_PAGES } from './tourPages';
import { useStyles } from './WelcomeTourScreen.styles';

const finishTour = () => usePreferences.setState({ tourSeen: true });

export function WelcomeTourScreen() {
  const styles = useStyles();
  const pager = useRef(null);
  const [current, setCurrent] = useState(0);
  const isLast = current === TOUR_PAGES.length - 1;
  useDismissKey(useIsFocused() && current > 0, () => pager.current.prev());

  return (
    <Screen scroll={false}>
      <Row style={styles.top}>
        <BrandMark width={28} />
        <Text variant="header" grow>
          Towfolk
        </Text>
        <Button title="Skip" kind="link" onPress={finishTour} />
      </Row>
      <Pager
        ref={pager}
        width={useColumnWidth()}
        data={TOUR_PAGES}
        onSnapToItem={setCurrent}
        renderItem={({ item }) => <TourPage page={item} />}
      />
      <Column gap="lg" style={[styles.controls, { paddingBottom: useTabBarOffset() }]}>
        <Row
          accessible
          role="img"
          aria-label={`Page ${current + 1} of ${TOUR_PAGES.length}`}
          style={styles.dots}
        >
          {TOUR_PAGES.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === current && styles.currentDot]} />
          ))}
        </Row>
        <Button
          title={isLast ? 'Get started' : 'Next'}
          onPress={isLast ? finishTour : () => pager.current.next()}
        />
      </Column>
    </Screen>
  );
}
