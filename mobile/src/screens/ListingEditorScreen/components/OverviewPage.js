import { useNavigation } from '@react-navigation/native';
import { isListingActionAllowed } from '@towfolk/domain/listings';
import { Screen, useGoBack } from '../../../components/layout';
import { Badge, Button, ListRow, Row, RowGroup } from '../../../components/ui';
import { useListingActions } from '../../../hooks/useListingActions';
import { problemsIn, STEP_IDS, STEPS } from '../steps';
import { ListingStanding } from './ListingStanding';

function StepRows({ form, flow }) {
  const navigation = useNavigation();
  // A published calendar saves tap by tap, since a request may be on its way for any open day.
  const open = (id) =>
    id === 'calendar' && !form.isDraft
      ? navigation.navigate('ListingCalendar', { listingId: form.id })
      : flow.open(id);
  return (
    <RowGroup>
      {STEP_IDS.map((id) => (
        <ListRow
          key={id}
          icon={STEPS[id].icon}
          title={STEPS[id].name}
          detail={STEPS[id].summarize(form)}
          trailing={problemsIn(id, form).length ? <Badge tone="brand" label="To do" /> : undefined}
          onPress={() => open(id)}
        />
      ))}
    </RowGroup>
  );
}

function ActionRows({ form }) {
  const actions = useListingActions({ onRemoved: useGoBack() });
  const { id: savedId, status } = form.saved;
  const isAllowed = (action) => isListingActionAllowed(form.saved, action);
  const run = (action) => () => actions[action]({ id: form.id, title: form.listing.title, status });
  return (
    <RowGroup>
      {isAllowed('pause') && (
        <ListRow
          icon="pause-circle-outline"
          title="Pause"
          detail="Hide it from search. Booked trips go ahead."
          trailing={null}
          onPress={run('pause')}
        />
      )}
      {isAllowed('resume') && (
        <ListRow
          icon="play-circle-outline"
          title="Resume"
          detail="Show it in search again."
          trailing={null}
          onPress={run('resume')}
        />
      )}
      {savedId && isAllowed('duplicate') && (
        <ListRow
          icon="copy-outline"
          title="Duplicate"
          detail="Start a draft for a trailer like this one."
          trailing={null}
          onPress={run('duplicate')}
        />
      )}
      <ListRow
        icon="trash-outline"
        title="Delete"
        destructive
        trailing={null}
        onPress={run('remove')}
      />
    </RowGroup>
  );
}

function DraftButtons({ form, flow }) {
  const resumeAt = STEP_IDS.find((id) => problemsIn(id, form).length > 0);
  const { busy, run } = flow.publication;
  return (
    <Row>
      <Button
        grow
        kind={resumeAt ? 'secondary' : 'primary'}
        title="Publish"
        busy={busy}
        onPress={run}
      />
      {resumeAt && <Button grow title="Continue" onPress={() => flow.open(resumeAt)} />}
    </Row>
  );
}

/** The whole listing at a glance, with a way into each part. */
export function OverviewPage({ form, flow }) {
  const { changesSave } = flow;
  const footer = form.isDraft ? (
    <DraftButtons form={form} flow={flow} />
  ) : (
    form.hasChanges && (
      <Button title="Save changes" busy={changesSave.busy} onPress={changesSave.run} />
    )
  );
  return (
    <Screen title="Your listing" closes footer={footer}>
      <ListingStanding form={form} />
      <StepRows form={form} flow={flow} />
      <ActionRows form={form} />
    </Screen>
  );
}
