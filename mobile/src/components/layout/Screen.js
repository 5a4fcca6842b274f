import { useContext, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasOpenSheet } from '../../stores/sheets';
import { makeStyles, size, space } from '../../theme';
import { LimitedFontScale } from '../ui';
import { BannerHeight } from './OfflineBanner';
import { revealFocusedInput } from './revealFocusedInput';
import { TabTitle, TopBar } from './TopBar';
import { useBottomRoom } from './useBottomRoom';

/** In a browser, a keyboard can scroll text-only content only if its scroll view takes focus. */
export const SCROLL_VIEW_TAB_INDEX = Platform.select({ web: 0 });

/** The fixed strip that holds a screen's or a sheet's main action. */
export function Footer({ children, ...props }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  return (
    <View style={[useStyles().footer, { paddingBottom }]} {...props}>
      <LimitedFontScale>{children}</LimitedFontScale>
    </View>
  );
}

/**
 * A tab has a `tabTitle`; any other screen a `title` with Back, or with Close if it `closes`.
 * `onBack` is for a screen with pages of its own.
 * `bleed` runs the content under the status bar and to the edges. Lists set `scroll={false}`.
 */
export function Screen({
  title,
  tabTitle,
  closes,
  onBack,
  action,
  footer,
  scroll = true,
  scrollRef,
  bleed,
  children,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const ownScrollRef = useRef(null);
  const scrollView = scrollRef ?? ownScrollRef;
  const bottomRoom = useBottomRoom();
  const paddingBottom = footer ? space.xl : bottomRoom;
  // The keyboard covers the home bar, so it may also cover the padding that a footer keeps for it.
  const keyboardOffset = useContext(BannerHeight) - Math.max(0, bottom - space.lg);
  return (
    // Android draws edge to edge, so there too the keyboard no longer resizes the window.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!useHasOpenSheet()}
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.screen, !bleed && { paddingTop: top }]}
    >
      {tabTitle ? <TabTitle title={tabTitle} action={action} /> : null}
      {title ? <TopBar title={title} closes={closes} onBack={onBack} action={action} /> : null}
      {scroll ? (
        <ScrollView
          ref={scrollView}
          tabIndex={SCROLL_VIEW_TAB_INDEX}
          onLayout={() => revealFocusedInput(scrollView.current)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[!bleed && styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
