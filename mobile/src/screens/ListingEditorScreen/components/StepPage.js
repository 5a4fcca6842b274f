import { Screen } from '../../../components/layout';
import { Button, Column, IconButton, ProgressBar, Row, Text } from '../../../components/ui';
import { useStyles } from '../ListingEditorScreen.styles';
import { listPageProblems, PAGES } from '../pages';
import { STEP_IDS } from '../steps';
import { Problems } from './Problems';

function Progress({ flow }) {
  const number = STEP_IDS.indexOf(flow.stepId) + 1;
  const progress = `Step ${number} of ${STEP_IDS.length}`;
  return (
    <Column>
      <ProgressBar value={number / STEP_IDS.length} label={progress} />
      <Row spread>
        <Text variant="eyebrow" color="muted">
          {progress}
        </Text>
        <Button
          kind="link"
          compact
          title="Save draft"
          busy={flow.draftSave.busy}
          onPress={flow.draftSave.run}
        />
      </Row>
    </Column>
  );
}

function DraftFooter({ form, flow }) {
  const styles = useStyles();
  const { stepId, previousId, nextId, publication } = flow;
  // Photos go on uploading behind the later steps.
  const unfinished =
    stepId === 'photos' && form.uploads.waitingCount ? [] : listPageProblems(stepId, form);
  const next = {
    title: 'Next',
    onPress: () => (unfinished.length ? flow.openField(unfinished[0]) : flow.open(nextId)),
  };
  const publish = { title: 'Publish', busy: publication.busy, onPress: publication.run };
  return (
    <>
      {unfinished.some(form.errorAt) && (
        <Button kind="link" compact title="Skip for now" onPress={() => flow.open(nextId)} />
      )}
      <Row>
        {previousId && (
          <Button grow kind="secondary" title="Back" onPress={() => flow.open(previousId)} />
        )}
        <Button style={styles.mainButton} {...(nextId ? next : publish)} />
      </Row>
    </>
  );
}

/** One step or option: with progress and Next for a draft's step, otherwise with Save changes. */
export function StepPage({ form, flow }) {
  const { name, question, lead, Fields } = PAGES[flow.stepId];
  const { changesSave } = flow;
  const frame = flow.isGuided
    ? {
        title: 'List a trailer',
        closes: true,
        action: <IconButton icon="list" label="All steps" onPress={flow.open} />,
        footer: <DraftFooter form={form} flow={flow} />,
      }
    : {
        title: name,
        onBack: flow.leaveStep,
        footer: form.hasChanges ? (
          <Button title="Save changes" busy={changesSave.busy} onPress={changesSave.run} />
        ) : (
          <Button kind="secondary" title="Done" onPress={flow.leaveStep} />
        ),
      };
  return (
    <Screen {...frame} scrollRef={form.scrollRef}>
      <Column gap="xs">
        {flow.isGuided && (
          <Column>
            <Progress flow={flow} />
            <Text variant="title" role="heading" aria-level={2}>
              {question}
            </Text>
          </Column>
        )}
        <Text color="muted">{lead}</Text>
      </Column>
      {!flow.nextId && Object.keys(form.problems).length > 0 && (
        <Problems problems={form.problems} onOpen={flow.openField} />
      )}
      <Fields form={form} />
    </Screen>
  );
}
