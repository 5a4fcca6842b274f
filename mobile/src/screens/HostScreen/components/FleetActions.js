import { useNavigation } from '@react-navigation/native';
import { getListingTitle } from '../../../components/listing/getListingTitle';
import { Button, IconButton, Row } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useListingActions } from '../../../hooks/useListingActions';
import { choose } from '../../../stores/question';

const listMenuOptions = ({ status, takedownReason }) =>
  [
    status === 'active' && { value: 'share', label: 'Share', icon: 'share-outline' },
    status === 'active' && {
      value: 'pause',
      label: 'Pause',
      detail: 'Hides it from search. Booked trips go ahead.',
      icon: 'pause-circle-outline',
    },
    status === 'paused' &&
      !takedownReason && {
        value: 'resume',
        label: 'Resume',
        detail: 'Shows it in search again.',
        icon: 'play-circle-outline',
      },
    !takedownReason && { value: 'duplicate', label: 'Duplicate', icon: 'copy-outline' },
    { value: 'remove', label: 'Delete', icon: 'trash-outline', destructive: true },
  ].filter(Boolean);

export function FleetActions({ trailer }) {
  const navigation = useNavigation();
  const actions = useListingActions();
  const { run, busy } = useAction((name) => actions[name](trailer));
  const open = (route) => () => navigation.navigate(route, { listingId: trailer.id });
  const isDraft = trailer.status === 'draft';
  const title = getListingTitle(trailer);

  async function showMenu() {
    const name = await choose({
      title,
      options: listMenuOptions(trailer),
    });
    if (name) await run(name);
  }

  return (
    <Row>
      <Button
        title={isDraft ? 'Finish listing' : 'Edit'}
        kind={isDraft ? 'primary' : 'secondary'}
        compact
        grow
        onPress={open('ListingEditor')}
      />
      {!isDraft && (
        <Button title="Calendar" kind="secondary" compact grow onPress={open('ListingCalendar')} />
      )}
      <IconButton
        kind="secondary"
        icon="ellipsis-horizontal"
        label={`More for ${title}`}
        busy={busy}
        onPress={showMenu}
      />
    </Row>
  );
}
