import { TROUBLE_KINDS } from '@towfolk/domain/support';

export const TROUBLE_OPTIONS = Object.entries(TROUBLE_KINDS).map(([value, { label }]) => ({
  value,
  label,
}));
