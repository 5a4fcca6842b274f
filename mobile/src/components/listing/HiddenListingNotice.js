import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Notice } from '../ui';

function describeReason({ id: listingId, unbookableReason, takedownReason }) {
  const support = { title: 'Contact support', route: 'ContactSupport', params: { listingId } };
  return {
    taken_down: {
      tone: 'bad',
      title: 'Towfolk took this listing down',
      message: `“${takedownReason}” You can still edit it. Only support can restore it.`,
      link: support,
    },
    owner_suspended: {
      tone: 'bad',
      title: 'Hidden while your account is suspended',
      message: 'Renters can’t see or book it. Only support can lift a suspension.',
      link: support,
    },
    owner_unverified: {
      tone: 'waiting',
      icon: 'eye-off',
      title: 'Hidden until you verify your ID',
      message: 'A new name needs a new ID check. Booked trips go ahead.',
      link: { title: 'Verify your ID', route: 'Verification' },
    },
    owner_in_review: {
      tone: 'waiting',
      title: 'Hidden while we check your ID',
      message: 'We’ll tell you as soon as it’s done. Booked trips go ahead.',
      link: { title: 'See your ID check', route: 'Verification' },
    },
  }[unbookableReason];
}

/** Tells an owner why a listing that they didn't pause is hidden, and what to do. Else renders nothing. */
export function HiddenListingNotice({ listing }) {
  const navigation = useNavigation();
  const description = describeReason(listing);
  if (!description) return null;
  const { link, ...notice } = description;
  return (
    <Notice {...notice}>
      <Button
        kind="link"
        compact
        style={styles.link}
        title={link.title}
        onPress={() => navigation.navigate(link.route, link.params)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
