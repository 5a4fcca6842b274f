import { Button, Group, Textarea } from '@mantine/core';
import { staffReasonSchema } from '@towfolk/domain/staff';
import { ActionDialog } from './ActionDialog';

/**
 * An action that needs a reason. `readers` says who will read it, `usualReasons` maps short names
 * to wording that fills the field, and `children(form)` adds fields above it.
 */
export const ReasonDialog = ({ readers, usualReasons, defaultValues, children, ...dialog }) => (
  <ActionDialog
    schema={staffReasonSchema}
    defaultValues={{ reason: '', ...defaultValues }}
    {...dialog}
  >
    {(form) => (
      <>
        {children?.(form)}
        <Textarea
          label="Reason"
          description={readers}
          minRows={3}
          maxRows={8}
          data-autofocus
          {...form.field('reason')}
        />
        {usualReasons && (
          <Group gap={6} role="group" aria-label="Usual reasons">
            {Object.entries(usualReasons).map(([name, wording]) => (
              <Button
                key={name}
                variant="default"
                size="xs"
                radius="xl"
                onClick={() => form.setValue('reason', wording, { shouldValidate: true })}
              >
                {name}
              </Button>
            ))}
          </Group>
        )}
      </>
    )}
  </ActionDialog>
);
