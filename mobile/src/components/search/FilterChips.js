import { changeFilters } from '../../stores/search';
import { Chip } from '../ui';
import { SideScroller } from './SideScroller';

/** `filters` from listActiveFilters, each removed by a tap. Renders nothing for none. */
export function FilterChips({ filters }) {
  if (filters.length === 0) return null;
  return (
    <SideScroller>
      {filters.map(({ label, without }) => (
        <Chip
          key={label}
          title={label}
          label={`Remove filter: ${label}`}
          trailingIcon="close"
          selected
          onPress={() => changeFilters(without)}
        />
      ))}
    </SideScroller>
  );
}
