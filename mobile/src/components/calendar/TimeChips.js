import { formatTime } from '@towfolk/domain/format';
import { useRef } from 'react';
import { size } from '../../theme';
import { SideScroller } from '../search/SideScroller';
import { Chip, Row } from '../ui';

// Leaves the earlier chip in view, which shows that the row scrolls both ways.
const SCROLL_MARGIN = 2.5 * size.target;

/** A choice among HH:mm `times`, in one row that opens at `value`, or with `wrap` in several. */
export function TimeChips({ label, times, value, onChange, wrap }) {
  const scrollView = useRef(null);
  const revealChip = ({ nativeEvent: { layout } }) =>
    scrollView.current?.scrollTo({ x: Math.max(0, layout.x - SCROLL_MARGIN), animated: false });
  const chips = (
    <Row wrap={wrap} role="radiogroup" aria-label={label}>
      {times.map((time) => (
        <Chip
          key={time}
          role="radio"
          aria-checked={time === value}
          title={formatTime(time)}
          selected={time === value}
          onLayout={(event) => time === value && revealChip(event)}
          onPress={() => onChange(time)}
        />
      ))}
    </Row>
  );
  return wrap ? chips : <SideScroller ref={scrollView}>{chips}</SideScroller>;
}
