import { MAX_MESSAGE_LENGTH } from '@towfolk/domain/chat';
import { Field, SubmitFooter } from '../../components/form';
import { Screen } from '../../components/layout';
import { Column, IconLine, Illustration, Notice, Row, Text } from '../../components/ui';
import { useSupportForm } from './useSupportForm';

export function ContactSupportScreen({ route }) {
  const { bookingId, listingId } = route.params ?? {};
  const form = useSupportForm({ bookingId, listingId });
  const subject = bookingId ? 'trip' : listingId && 'trailer';
  return (
    <Screen
      title="Talk to support"
      closes
      footer={<SubmitFooter title="Send to support" busy={form.busy} onPress={form.submit} />}
    >
      <Row>
        <Column grow gap="xs">
          <Text variant="header" role="heading" aria-level={2}>
            People answer seven days a week
          </Text>
          <Text color="muted">The reply comes to your Inbox.</Text>
        </Column>
        <Illustration name="support" width={96} />
      </Row>
      <Field
        form={form}
        name="text"
        label="How can we help?"
        placeholder="Tell us what happened and what you need."
        multiline
        limit={MAX_MESSAGE_LENGTH}
      />
      {subject ? (
        <Notice icon="attach" message={`Our team will see which ${subject} this is about.`} />
      ) : null}
      <IconLine icon="warning-outline">If anyone is hurt or in danger, call 911 first.</IconLine>
    </Screen>
  );
}
