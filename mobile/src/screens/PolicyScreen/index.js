import { PRIVACY_POLICY, TERMS_OF_USE } from '@towfolk/domain/legal';
import { ArticlePage } from '../../components/help/ArticlePage';
import { WaysToAsk } from '../../components/help/WaysToAsk';
import { Section } from '../../components/ui';

const POLICY_BY_ROUTE = { Terms: TERMS_OF_USE, Privacy: PRIVACY_POLICY };

export const PolicyScreen = ({ route: { name } }) => (
  <ArticlePage title={name} eyebrow="In plain words" article={POLICY_BY_ROUTE[name]}>
    <Section title="Questions?">
      <WaysToAsk />
    </Section>
  </ArticlePage>
);
