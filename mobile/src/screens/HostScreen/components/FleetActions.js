import { useNavigation } from '@react-navigation/native';
import { isListingActionAllowed } from '@towfolk/domain/listings';
import { getListingTitle } from '../../../components/listing/getListingTitle';
import { Button, IconButton, Row } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useListingActions } from '../../../hooks/useListingActions';
import { choose } from '../../../stores/question';
import { useStyles } from '../HostScreen.styles';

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

const UPKEEP_OPTION = { value: 'upkeep', label: 'Upkeep', icon: 'build-outline' };

const listMenuOptions = (trailer) => [
  ...STATUS_OPTIONS.filter(({ value }) => isListingActionAllowed(trailer, value)),
  { value: 'remove', label: 'Delete', icon: 'trash-outline', destructive: true },
];

export function FleetActions({ trailer }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const actions = useListingActions();
  const { run, busy } = useAction((name) => actions[name](trailer));
  const open = (route) => () => navigation.navigate(route, { listingId: trailer.id });
  const isDraft = trailer.status === 'draft';
  const title = getListingTitle(trailer);

  async function showMenu() {
    const name = await choose({
      title,
      options: [...(isNarrow && !isDraft ? [UPKEEP_OPTION] : []), ...listMenuOptions(trailer)],
    });
    if (name === UPKEEP_OPTION.value) open('Upkeep')();
    else if (name) await run(name);
  }

  return (
    <Row>
      <Button
        title={isDraft ? 'Finish listing' : 'Edit'}
        kind={isDraft ? 'primary' : 'secondary'}
        compact
        style={styles.fleetAction}
        onPress={open('ListingEditor')}
      />
      {!isDraft && (
        <Button
          title="Calendar"
          kind="secondary"
          compact
          style={styles.fleetAction}
          onPress={open('ListingCalendar')}
        />
      )}
      {!isDraft && !isNarrow && (
        <Button
          title="Upkeep"
          kind="secondary"
          compact
          style={styles.fleetAction}
          onPress={open('Upkeep')}
        />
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
