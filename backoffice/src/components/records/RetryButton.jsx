import { Button } from '@mantine/core';
import { IconRefresh } from '@tabler/icons-react';
import { retryPayment } from '../../api/payments';
import { useAction } from '../../hooks/useAction';

export function RetryButton({ operation }) {
  const retry = useAction(retryPayment, {
    done: 'Trying again. If it fails, it returns to Payments.',
  });
  return (
    <Button
      variant="default"
      size="sm"
      leftSection={<IconRefresh size={16} />}
      loading={retry.isPending}
      onClick={() => retry.mutate(operation.id)}
    >
      Retry
    </Button>
  );
}
