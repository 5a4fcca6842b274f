import { specsOf } from '@towfolk/domain/catalog';
import { buildSpecBox, HAS_SPECS, SPEC_POINT } from '../database/specPoint.js';

/** One SQL condition for each spec that the filter sets. */
export const buildSpecChecks = ({ type, specs }, bind) =>
  specsOf(type)
    .filter(({ id }) => specs[id])
    .map(({ id, kind }) =>
      kind === 'number'
        ? `(specs ->> ${bind(id)})::float8 >= ${bind(specs[id])}`
        : `specs @> ${bind({ [id]: specs[id] })}`,
    );

/** The `residual` conditions decide. The `indexed` ones only skip listings that can't meet them. */
export function buildSpecConditions({ type, specs }, bind) {
  const residual = buildSpecChecks({ type, specs }, bind);
  if (residual.length === 0) return undefined;
  const box = bind(buildSpecBox(type, specs));
  return { indexed: [HAS_SPECS, `${SPEC_POINT} <@ ${box}::cube`], residual };
}
