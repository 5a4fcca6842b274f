import { useHotkeys } from '@mantine/hooks';
import {
  IconBook2,
  IconChartBar,
  IconHistory,
  IconLayoutDashboard,
  IconReceiptTax,
  IconSearch,
} from '@tabler/icons-react';
import { useQuery } from '@tanstack/react-query';
import { formatQueueCount } from '@towfolk/domain/staff';
import { NavLink, useNavigate } from 'react-router';
import { queuesQuery } from '../api/queues';
import { Wordmark } from '../components/ui';
import { useIsLead } from '../stores/session';
import { AgentMenu } from './AgentMenu';
import { QUEUES } from './queues';
import classes from './Sidebar.module.css';

const Entry = ({ path, name, icon: Icon, count }) => (
  <NavLink to={path} className={classes.entry}>
    <Icon size={20} stroke={1.75} />
    <span className={classes.name}>{name}</span>
    {count > 0 && <span className={classes.count}>{formatQueueCount(count)}</span>}
  </NavLink>
);

export function Sidebar() {
  const { data: waiting } = useQuery(queuesQuery);
  const isLead = useIsLead();
  const navigate = useNavigate();
  useHotkeys([['mod+K', () => navigate('/look-up')]], []);
  return (
    <nav aria-label="Main" className={classes.sidebar}>
      <div className={classes.brand}>
        <Wordmark nameClassName={classes.wideOnly} />
      </div>
      <Entry path="/" name="Today" icon={IconLayoutDashboard} />
      <div className={classes.section}>Queues</div>
      {Object.entries(QUEUES).map(([key, queue]) => (
        <Entry key={key} {...queue} count={waiting?.[key].count} />
      ))}
      <div className={classes.section}>Records</div>
      <Entry path="/look-up" name="Look up" icon={IconSearch} />
      <Entry path="/audit" name="Audit log" icon={IconHistory} />
      {isLead && (
        <>
          <div className={classes.section}>Finance</div>
          <Entry path="/numbers" name="Numbers" icon={IconChartBar} />
          <Entry path="/ledger" name="Ledger" icon={IconBook2} />
          <Entry path="/tax" name="Tax" icon={IconReceiptTax} />
        </>
      )}
      <AgentMenu />
    </nav>
  );
}
