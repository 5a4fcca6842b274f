import { LoadedScreen } from '../../components/layout';
import { useHostSummary } from '../../hooks/useHosting';
import { useViewer } from '../../stores/session';
import { Dashboard } from './components/Dashboard';
import { Invitation } from './components/Invitation';

export function HostScreen() {
  const viewer = useViewer();
  const query = useHostSummary();
  if (!viewer) return <Invitation />;
  return (
    <LoadedScreen tabTitle="Hosting" query={query} skeleton={[76, 200, 50, 160]}>
      {(summary) => (summary.isHost ? <Dashboard summary={summary} /> : <Invitation />)}
    </LoadedScreen>
  );
}
