import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles, size, space, TONES } from '../../theme';
import { Card, Icon, Row, Titled } from '../ui';

function ToastCard({ tone, icon, title, detail, onPress }) {
  const dismiss = () => {
    Toast.hide();
    onPress?.();
  };
  return (
    // A button takes no accessible name from a child with the alert role.
    <Card
      label={[title, detail].filter(Boolean).join('. ')}
      onPress={dismiss}
      style={useStyles().toast}
    >
      <Row gap="md" role="alert">
        <Icon name={icon} size={22} color={TONES[tone].text} />
        <Titled title={title} detail={detail} />
      </Row>
    </Card>
  );
}

// A hidden toast is only moved off screen, where a screen reader would still find it.
const config = { towfolk: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null) };

export function Toasts({ bannerHeight }) {
  // Below the header, which keeps Back within reach. `bannerHeight` includes the top inset.
  const topOffset = Math.max(useSafeAreaInsets().top, bannerHeight) + size.header;
  return <Toast type="towfolk" config={config} topOffset={topOffset} />;
}

const useStyles = makeStyles((colors) => ({
  toast: {
    width: '90%',
    backgroundColor: colors.floating,
    paddingVertical: space.md,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
