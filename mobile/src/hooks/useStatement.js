import { statementName } from '@towfolk/domain/hosting';
import { fetchStatement } from '../api/payouts';
import { exportFile } from '../services/exportFile';
import { choose } from '../stores/question';
import { useAction } from './useAction';

function yearsOf({ from, to }) {
  const [first, last] = [from, to].map((month) => Number.parseInt(month, 10));
  return Array.from({ length: last - first + 1 }, (_, index) => last - index);
}

/** Asks for one of the years that `months` spans, then downloads or shares its statement. */
export function useStatement(months) {
  const { run, busy } = useAction(async (year) =>
    exportFile({
      name: statementName(year),
      mimeType: 'text/csv',
      bytes: await fetchStatement(year),
    }),
  );

  async function request() {
    const year = await choose({
      title: 'Yearly statement',
      message: 'Every payout and service cost of the year, as a CSV file for your books.',
      options: yearsOf(months).map((value) => ({
        value,
        label: String(value),
        icon: 'document-text-outline',
      })),
    });
    if (year) await run(year);
  }

  return { request, busy };
}
