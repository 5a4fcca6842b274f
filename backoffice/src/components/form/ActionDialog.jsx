import { Alert, Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ignoreRepeatedClicks } from '../../utils/ignoreRepeatedClicks';

// The focus moves off the buttons, so that a repeated Enter can't confirm a review unread.
const focusOnMount = (element) => element?.focus();

/**
 * A button that opens a form, says what will happen, and saves. `children(form)` draws the fields,
 * and the other props are useSchemaForm's. Closing the dialog keeps what was typed.
 * `renderReview(values)` adds a step that shows the input before it is saved, and
 * `findBlocker(form)` may give a reason why it can't be.
 */
export function ActionDialog({
  label,
  icon: Icon,
  danger,
  button,
  title,
  explanation,
  confirm,
  schema,
  onOpen,
  onDone,
  save,
  renderReview,
  findBlocker,
  children,
  ...formOptions
}) {
  const [opened, { open, close }] = useDisclosure(false, { onOpen });
  const [reviewedValues, setReviewedValues] = useState(null);
  const endReview = () => setReviewedValues(null);
  const form = useSchemaForm(schema, {
    ...formOptions,
    save: (values) =>
      save(values).catch((refusal) => {
        endReview();
        throw refusal;
      }),
    onDone(result) {
      close();
      form.reset();
      onDone?.(result);
    },
  });

  function openDialog() {
    ignoreRepeatedClicks();
    endReview();
    open();
  }

  function startReview(values) {
    ignoreRepeatedClicks();
    setReviewedValues(values);
  }

  const needsReview = renderReview && !reviewedValues;
  const blocker = findBlocker?.(form);
  const color = danger ? 'bad' : 'brand';
  return (
    <>
      <Button
        variant={danger ? 'light' : 'default'}
        color={color}
        leftSection={Icon && <Icon size={18} />}
        onClick={openDialog}
        {...button}
      >
        {label}
      </Button>
      <Modal opened={opened} onClose={close} title={title}>
        <Stack
          component="form"
          onSubmit={needsReview ? form.handleSubmit(startReview) : form.submit}
          noValidate
        >
          <Text c="dimmed">{explanation}</Text>
          {reviewedValues ? (
            <Stack
              ref={focusOnMount}
              tabIndex={-1}
              role="group"
              aria-label="Review"
              style={{ outline: 0 }}
            >
              {renderReview(reviewedValues)}
            </Stack>
          ) : (
            children(form)
          )}
          {blocker && <Alert color="waiting">{blocker}</Alert>}
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={reviewedValues ? endReview : close}>
              Go back
            </Button>
            <Button type="submit" color={color} loading={form.busy} disabled={Boolean(blocker)}>
              {needsReview ? 'Review' : confirm}
            </Button>
          </Group>
        </Stack>
      </Modal>
    </>
  );
}
