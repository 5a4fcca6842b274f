import { Panel } from '../ui';
import { StandingBadge } from './badges';
import { PersonFacts, PersonLink } from './people';

export const PersonPanel = ({ title, person, children }) => (
  <Panel title={title} aside={<StandingBadge person={person} />}>
    <PersonLink person={person} />
    <PersonFacts person={person} />
    {children}
  </Panel>
);
