import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ignoreRepeatedClicks } from '../../utils/ignoreRepeatedClicks';

/**
 * A button that opens a form, says what will happen, and saves. `children(form)` draws the fields,
 * and the other props are useSchemaForm's. Closing the dialog keeps what was typed.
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
  children,
  ...formOptions
}) {
  const [opened, { open, close }] = useDisclosure(false, { onOpen });
  const form = useSchemaForm(schema, {
    ...formOptions,
    onDone(result) {
      close();
      form.reset();
      onDone?.(result);
    },
  });

  function openDialog() {
    ignoreRepeatedClicks();
    open();
  }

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
        <Stack component="form" onSubmit={form.submit} noValidate>
          <Text c="dimmed">{explanation}</Text>
          {children(form)}
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={close}>
              Go back
            </Button>
            <Button type="submit" color={color} loading={form.busy}>
              {confirm}
            </Button>
          </Group>
        </Stack>
      </Modal>
    </>
  );
}
