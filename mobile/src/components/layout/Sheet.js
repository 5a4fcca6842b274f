import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../hooks/useDismissKey';
import { onSessionEnded } from '../../stores/session';
import { registerOpenSheet } from '../../stores/sheets';
import { makeStyles, radius, size, space } from '../../theme';
import { IconButton, Row, Text } from '../ui';
import { revealFocusedInput } from './revealFocusedInput';
import { Footer, SCROLL_VIEW_TAB_INDEX } from './Screen';

export const InsideSheet = createContext(false);

const MOTION = { duration: 220 };
// The library would announce the sheet and its backdrop as a slider and a button.
const UNANNOUNCED = { accessible: false, accessibilityRole: 'none', accessibilityLabel: null };
// A browser would scroll the sheet's container to reach a field that is focused while it slides in.
const UNSCROLLABLE = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } });

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    {...UNANNOUNCED}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
  />
);

const Ground = ({ style }) => <View style={[style, useStyles().ground]} />;

/** A sheet is drawn above every screen, so it closes when its own is covered or the session ends. */
function useAutoClose(open, onClose) {
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!open) return undefined;
    return navigation?.addListener('blur', () => closeSheet());
  }, [navigation, open]);
  useEffect(() => (open ? onSessionEnded(() => closeSheet()) : undefined), [open]);
}

/**
 * `height`, plus a fraction of a point that differs after each change. The library ignores a snap
 * point at the sheet's current position even if an animation away from it has begun, so a sheet
 * that shrank and grew back within a frame would end with its footer off screen.
 */
function useSnapPoint(height) {
  const [last, setLast] = useState({ height, changeCount: 0 });
  if (height !== last.height) setLast({ height, changeCount: last.changeCount + 1 });
  // A binary fraction, because the library compares computed positions exactly.
  return height + (last.changeCount % 8) / 64;
}

function PresentedSheet({ open, onClose, onGone, title, footer, tall, children }) {
  const styles = useStyles();
  const modal = useRef(null);
  const scrollView = useRef(null);
  const insets = useSafeAreaInsets();
  const tallest = useWindowDimensions().height - insets.top - size.header;
  const [heights, setHeights] = useState({ header: size.header, content: size.header, footer: 0 });
  const measure = (part, height) =>
    setHeights((known) => ({ ...known, [part]: Math.ceil(height) }));
  const onLayoutOf = (part) => (event) => measure(part, event.nativeEvent.layout.height);
  const needed = heights.header + heights.content + (footer ? heights.footer : 0);
  const snapPoint = useSnapPoint(tall ? tallest : Math.min(needed, tallest));

  useDismissKey(open, onClose);
  useAutoClose(open, onClose);
  useEffect(() => (open ? registerOpenSheet() : undefined), [open]);
  useEffect(() => {
    Keyboard.dismiss();
    if (open) modal.current.present();
    else modal.current.dismiss();
  }, [open]);

  return (
    <BottomSheetModal
      ref={modal}
      {...UNANNOUNCED}
      snapPoints={[snapPoint]}
      enableDynamicSizing={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      containerStyle={UNSCROLLABLE}
      topInset={insets.top}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={null}
      onDismiss={onGone}
    >
      <InsideSheet value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          <Row style={styles.header} onLayout={onLayoutOf('header')}>
            <Text variant="header" role="heading" grow style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <BottomSheetScrollView
            ref={scrollView}
            tabIndex={SCROLL_VIEW_TAB_INDEX}
            onLayout={() => revealFocusedInput(scrollView.current)}
            keyboardShouldPersistTaps="handled"
          >
            <View
              onLayout={onLayoutOf('content')}
              style={[styles.content, !footer && { paddingBottom: insets.bottom + space.gutter }]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          {footer ? <Footer onLayout={onLayoutOf('footer')}>{footer}</Footer> : null}
        </View>
      </InsideSheet>
    </BottomSheetModal>
  );
}

/** A bottom sheet as high as its content, or `tall`. Its children exist only while it shows. */
export function Sheet({ open, onClose, ...props }) {
  // Each opening gets a fresh modal, so that reopening can't race the last closing.
  const [showing, setShowing] = useState({ open, serial: 0, mounted: open });
  if (open !== showing.open) {
    setShowing(open ? { open, serial: showing.serial + 1, mounted: true } : { ...showing, open });
  }
  const latest = useRef(showing);
  useEffect(() => {
    latest.current = showing;
  });

  function onGone() {
    if (latest.current.serial !== showing.serial) return;
    setShowing({ ...latest.current, mounted: false });
    if (latest.current.open) onClose();
  }

  if (!showing.mounted) return null;
  return (
    <PresentedSheet key={showing.serial} open={open} onClose={onClose} onGone={onGone} {...props} />
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  ground: {
    // The sheet rises faster than its content grows, which would show a gap beneath it.
    bottom: '-100%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.sm },
  title: { paddingVertical: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
}));
