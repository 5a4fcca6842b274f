import { isListingActionAllowed } from '@towfolk/domain/listings';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/layout';
import { SaveButton } from '../../../components/listing/SaveButton';
import { useCarouselSize } from '../../../components/listing/TrailerDetails';
import { IconButton, Row, Text } from '../../../components/ui';
import { shareTrailer } from '../../../services/shareTrailer';
import { showError } from '../../../services/toasts';
import { size, space } from '../../../theme';
import { useStyles } from '../TrailerScreen.styles';

/** Buttons over the photo, which gain a ground and the title as the photo scrolls away. */
export function FloatingBar({ listing, isOwn, scrolled }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const solidAt = useCarouselSize().height - top - size.header;
  const fadeRange = [solidAt - size.header, solidAt];
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.value, fadeRange, [0, 1], 'clamp'),
  }));
  return (
    <Row style={[styles.bar, { paddingTop: top + space.sm }]}>
      <View style={[styles.statusGround, { height: top }]} />
      <Animated.View style={[styles.barGround, fade]} />
      <BackButton kind="floating" />
      <Animated.View aria-hidden style={[styles.barTitle, fade]}>
        <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {listing.title}
        </Text>
      </Animated.View>
      {isListingActionAllowed(listing, 'share') && (
        <IconButton
          kind="floating"
          icon="share-outline"
          label="Share"
          onPress={() => shareTrailer(listing).catch(showError)}
        />
      )}
      {!isOwn && <SaveButton listing={listing} />}
    </Row>
  );
}
