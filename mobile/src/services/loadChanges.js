import {
  findOverwrittenFigures,
  formatLoadFigures,
  getLoadName,
  getLoadWeightLb,
} from '@towfolk/domain/loads';
import { choose } from '../stores/question';

/**
 * Resolves to `nextLoad`, after asking if it would overwrite figures typed into `load`: then it may
 * carry those figures, or be undefined if the question was dismissed.
 */
export async function confirmLoadChange(load, nextLoad) {
  const typedFigures = load && findOverwrittenFigures(load, nextLoad);
  if (!typedFigures) return nextLoad;
  const estimate = formatLoadFigures({ ...nextLoad, weightLb: getLoadWeightLb(nextLoad) });
  const keepsTyped = await choose({
    title: 'Replace what you entered?',
    message: `You entered ${formatLoadFigures(typedFigures)}. Our estimate for “${getLoadName(nextLoad)}” is ${estimate}.`,
    options: [
      { value: true, label: 'Keep what I entered', icon: 'create-outline' },
      { value: false, label: 'Use the estimate', icon: 'swap-horizontal' },
    ],
  });
  if (keepsTyped === undefined) return undefined;
  return keepsTyped ? { ...nextLoad, ...typedFigures } : nextLoad;
}
