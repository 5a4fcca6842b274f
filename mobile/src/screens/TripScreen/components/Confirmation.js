import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { NumberedSteps } from '../../../components/help/PassageBody';
import { TripStatusBadge } from '../../../components/trips/TripStatusBadge';
import { Button, Card, Column, IconDisc, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const CHECK_SIZE = 72;

/** Takes the headline's place right after checkout. */
export function Confirmation({ booking, confirmation: { title, steps }, onDismiss }) {
  useAnnouncement(title);
  useEffect(() => {
    notificationAsync(NotificationFeedbackType.Success);
  }, []);
  return (
    <Column gap="lg">
      <Column gap="sm" align="center">
        <Animated.View entering={ZoomIn}>
          <IconDisc name="checkmark" tone="good" size={CHECK_SIZE} />
        </Animated.View>
        <Text variant="title" role="heading" aria-level={2} center>
          {title}
        </Text>
        <TripStatusBadge booking={booking} />
      </Column>
      <Card>
        <Text variant="section">What happens next</Text>
        <NumberedSteps steps={steps} />
        <Button title="Got it" kind="secondary" compact onPress={onDismiss} />
      </Card>
    </Column>
  );
}
