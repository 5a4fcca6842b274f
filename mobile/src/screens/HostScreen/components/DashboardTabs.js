import { Chip, Row, Segments } from '../../../components/ui';
import { useRequestCount } from '../../../hooks/useHosting';
import { TABS, VIEWS } from './views';

const findTabName = (viewName) =>
  Object.keys(TABS).find((tabName) => TABS[tabName].views.includes(viewName));

export function DashboardTabs({ viewName, onSelectView }) {
  const requestCount = useRequestCount();
  const options = Object.entries(TABS).map(([value, { label }]) => ({
    value,
    label,
    count: value === 'requests' ? requestCount : 0,
  }));
  return (
    <Segments
      options={options}
      value={findTabName(viewName)}
      onChange={(tabName) => onSelectView(TABS[tabName].views[0])}
    />
  );
}

/** The views of the tab that holds `viewName`. Renders nothing for a tab with one view. */
export function ViewChips({ viewName, onSelectView }) {
  const { views } = TABS[findTabName(viewName)];
  if (views.length === 1) return null;
  return (
    <Row wrap role="tablist">
      {views.map((name) => (
        <Chip
          key={name}
          role="tab"
          title={VIEWS[name].label}
          selected={name === viewName}
          aria-selected={name === viewName}
          onPress={() => onSelectView(name)}
        />
      ))}
    </Row>
  );
}
