import { listDriveOffSteps } from '@towfolk/domain/towing';
import { useState } from 'react';
import { CheckMark } from '../../components/form';
import { LoadedScreen, Screen, useGoBack } from '../../components/layout';
import { ArticleLinks } from '../../components/towing/ArticleLinks';
import { HardwareDrawing } from '../../components/towing/TowingDrawings';
import { Button, Card, Column, Row, Text } from '../../components/ui';
import { useTripTrailer } from '../../hooks/useTripTrailer';

const TITLE = 'Before you drive off';
const SKELETON = [22, 84, 84, 84];
const ARTICLE_SLUGS = ['hitching-up', 'loading', 'driving-with-a-trailer'];

function StepCard({ step: { picture, title, text }, isChecked, onPress }) {
  return (
    <Card role="checkbox" aria-checked={isChecked} gap="sm" onPress={onPress}>
      <Row>
        <Text variant="strong" grow>
          {title}
        </Text>
        <CheckMark checked={isChecked} />
      </Row>
      <Row gap="md">
        <HardwareDrawing {...picture} />
        <Text variant="caption" color="muted" grow>
          {text}
        </Text>
      </Row>
    </Card>
  );
}

function DriveOffCheck({ trailer }) {
  const goBack = useGoBack();
  // Not saved: the check starts again each time that the trailer is hitched.
  const [checkedById, setCheckedById] = useState({});
  const steps = listDriveOffSteps(trailer);
  const checkedCount = steps.filter(({ id }) => checkedById[id]).length;
  const isComplete = checkedCount === steps.length;
  const toggleStep = (id) => setCheckedById((current) => ({ ...current, [id]: !current[id] }));
  const footer = (
    <>
      <Text variant="label" color={isComplete ? 'good' : 'muted'} center aria-live="polite">
        {isComplete
          ? 'All set. Stop and check again in 15 minutes.'
          : `${checkedCount} of ${steps.length} checked`}
      </Text>
      <Button title="Done" kind={isComplete ? 'primary' : 'secondary'} onPress={goBack} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Text color="muted">
        It takes a minute. Start at the hitch, and tap each one as you check it.
      </Text>
      <Column gap="sm">
        {steps.map((step) => (
          <StepCard
            key={step.id}
            step={step}
            isChecked={Boolean(checkedById[step.id])}
            onPress={() => toggleStep(step.id)}
          />
        ))}
      </Column>
      <ArticleLinks slugs={ARTICLE_SLUGS} />
    </Screen>
  );
}

export function DriveOffScreen({ route }) {
  return (
    <LoadedScreen query={useTripTrailer(route.params.bookingId)} title={TITLE} skeleton={SKELETON}>
      {(trailer) => <DriveOffCheck trailer={trailer} />}
    </LoadedScreen>
  );
}
