import { useNavigation } from '@react-navigation/native';
import { isListingActionAllowed } from '@towfolk/domain/listings';
import { getListingTitle } from '../../../components/listing/getListingTitle';
import { Button, IconButton, Row } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useListingActions } from '../../../hooks/useListingActions';
import { choose } from '../../../stores/question';

const STATUS_OPTIONS = [
  { value: 'share', label: 'Share', icon: 'share-outline' },
  {
    value: 'pause',
    label: 'Pause',
    detail: 'Hides it from search. Booked trips go ahead.',
    icon: 'pause-circle-outline',
  },
  {
    value: 'resume',
    label: 'Resume',
    detail: 'Shows it in search again.',
    icon: 'play-circle-outline',
  },
  { value: 'duplicate', label: 'Duplicate', icon: 'copy-outline' },
];

const listMenuOptions = (trailer) => [
  ...STATUS_OPTIONS.filter(({ value }) => isListingActionAllowed(trailer, value)),
  { value: 'remove', label: 'Delete', icon: 'trash-outline', destructive: true },
];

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
