import { useNavigation } from '@react-navigation/native';
import { isListingActionAllowed } from '@towfolk/domain/listings';
import { Screen, useGoBack } from '../../../components/layout';
import { Badge, Button, IconButton, ListRow, Row, RowGroup, Section } from '../../../components/ui';
import { useListingActions } from '../../../hooks/useListingActions';
import { OPTIONS } from '../options';
import { listPageProblems, PAGE_GROUPS, PAGES } from '../pages';
import { STEP_IDS } from '../steps';
import { ListingStanding } from './ListingStanding';

const hasProblems = (pageId, form) => listPageProblems(pageId, form).length > 0;

function PageRows({ pageIds, form, flow }) {
  const navigation = useNavigation();
  function openPage(id) {
    const route = form.isDraft ? undefined : PAGES[id].route;
    if (route) navigation.navigate(route, { listingId: form.id });
    else flow.open(id);
  }
  return (
    <RowGroup>
      {pageIds.map((id) => (
        <ListRow
          key={id}
          icon={PAGES[id].icon}
          title={PAGES[id].name}
          detail={PAGES[id].summarize(form)}
          trailing={hasProblems(id, form) ? <Badge tone="brand" label="To do" /> : undefined}
          onPress={() => openPage(id)}
        />
      ))}
    </RowGroup>
  );
}

function PageSections({ form, flow }) {
  if (form.isDraft) {
    // Options are offered after publishing. A duplicated draft shows only those that need a fix.
    const invalidOptionIds = Object.keys(OPTIONS).filter((id) => hasProblems(id, form));
    return <PageRows pageIds={[...STEP_IDS, ...invalidOptionIds]} form={form} flow={flow} />;
  }
  return PAGE_GROUPS.map(({ title, pageIds }) => (
    <Section key={title} title={title}>
      <PageRows pageIds={pageIds} form={form} flow={flow} />
    </Section>
  ));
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
  const resumeAt = STEP_IDS.find((id) => hasProblems(id, form));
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
  const previewButton = !form.isDraft && (
    <IconButton icon="eye-outline" label="Preview" onPress={() => flow.open('preview')} />
  );
  return (
    <Screen title="Your listing" closes action={previewButton} footer={footer}>
      <ListingStanding form={form} />
      <PageSections form={form} flow={flow} />
      <ActionRows form={form} />
    </Screen>
  );
}
