import { Button, NativeSelect, Text } from '@mantine/core';
import { IconDownload } from '@tabler/icons-react';
import { dayIn, monthOf } from '@towfolk/domain/dates';
import { formatMonth, getDeviceTimeZone } from '@towfolk/domain/format';
import { shiftMonth } from '@towfolk/domain/hosting';
import { useState } from 'react';
import { downloadTaxExport } from '../../api/finance';
import { Panel } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../stores/clock';

const MONTH_COUNT = 48;

export function ExportPanel() {
  const currentMonth = monthOf(dayIn(useNow(), getDeviceTimeZone()));
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    shiftMonth(currentMonth, -index),
  );
  // Returns are filed for the month that has ended.
  const [month, setMonth] = useState(months[1]);
  const download = useAction(downloadTaxExport);
  return (
    <Panel title="Monthly export">
      <Text c="dimmed">A month’s tax collected, refunded and owed, by state.</Text>
      <NativeSelect
        label="Month"
        data={months.map((value) => ({ value, label: formatMonth(value) }))}
        value={month}
        onChange={(event) => setMonth(event.target.value)}
      />
      <Button
        variant="default"
        leftSection={<IconDownload size={18} />}
        loading={download.isPending}
        onClick={() => download.mutate(month)}
      >
        Download CSV
      </Button>
    </Panel>
  );
}
