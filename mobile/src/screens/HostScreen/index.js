import { LoadedScreen } from '../../components/layout';
import { useAttention, useHostList, useHostSummary } from '../../hooks/useHosting';
import { useViewer } from '../../stores/session';
import { Dashboard } from './components/Dashboard';
import { Invitation } from './components/Invitation';
import { VIEWS } from './components/views';

const resolveViewName = (name) => (Object.keys(VIEWS).includes(name) ? name : 'fleet');

export function HostScreen({ route }) {
  const viewer = useViewer();
  const query = useHostSummary();
  const viewName = resolveViewName(route.params?.view);
  // The dashboard's lists start beside the summary, unless their filter is taken from it.
  useAttention({ enabled: query.isLoading });
  useHostList(viewName, undefined, { enabled: query.isLoading && !VIEWS[viewName].filterOf });
  if (!viewer) return <Invitation />;
  return (
    <LoadedScreen tabTitle="Hosting" query={query} skeleton={[76, 200, 50, 160]}>
      {(summary) =>
        summary.isHost ? <Dashboard summary={summary} viewName={viewName} /> : <Invitation />
      }
    </LoadedScreen>
  );
}
