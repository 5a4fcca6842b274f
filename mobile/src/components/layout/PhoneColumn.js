import { StatusBar } from 'expo-status-bar';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles, size, useScheme } from '../../theme';
import { BannerHeight, OfflineBanner } from './OfflineBanner';
import { Toasts } from './Toasts';

// StatusBar reads the system color scheme on every render. In Chromium, a read just after the scheme
// changes suppresses the change event, which leaves the app in the previous theme.
const MemoizedStatusBar = memo(StatusBar);

/** The frame around every screen. On a wide window it is a centered column. */
export function PhoneColumn({ children }) {
  const styles = useStyles();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  // The banner covers the status bar, so screens under it need no top inset.
  const screenInsets = useMemo(() => (online ? insets : { ...insets, top: 0 }), [online, insets]);
  const [bannerHeight, setBannerHeight] = useState(0);
  const measureBanner = ({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height);
  const visibleBannerHeight = online ? 0 : bannerHeight;
  // The banner's ground is the opposite of the page's.
  const isDarkUnderStatusBar = (useScheme() === 'dark') === online;
  return (
    <GestureHandlerRootView style={styles.window}>
      <MemoizedStatusBar style={isDarkUnderStatusBar ? 'light' : 'dark'} />
      <View style={styles.column}>
        {!online && <OfflineBanner onLayout={measureBanner} />}
        <SafeAreaInsetsContext value={screenInsets}>
          <BannerHeight value={visibleBannerHeight}>{children}</BannerHeight>
        </SafeAreaInsetsContext>
        <Toasts bannerHeight={visibleBannerHeight} />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.raised },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
