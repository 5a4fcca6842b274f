import { MAX_QUESTION_LENGTH } from '@towfolk/domain/help';
import { useDeferredValue, useState } from 'react';
import { TextBox } from '../../components/form';
import { WaysToAsk } from '../../components/help/WaysToAsk';
import { Screen } from '../../components/layout';
import { Column, IconButton, Illustration, Row, Section, Text } from '../../components/ui';
import { usePreparedHelpMatcher } from '../../hooks/usePreparedHelpMatcher';
import { SearchResults } from './components/SearchResults';
import { TopicList } from './components/TopicList';
import { styles } from './HelpCenterScreen.styles';

const SHORTEST_SEARCH = 2;

export function HelpCenterScreen() {
  usePreparedHelpMatcher();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed.trim());
  const clear = (
    <IconButton
      icon="close-circle"
      color="muted"
      label="Clear search"
      style={styles.clear}
      onPress={() => setTyped('')}
    />
  );
  return (
    <Screen title="Help">
      <Column gap="sm">
        <Row>
          <Text variant="title" role="heading" aria-level={2} grow>
            How can we help?
          </Text>
          <Illustration name="support" width={104} />
        </Row>
        <TextBox
          icon="search"
          aria-label="Search Help"
          placeholder="Refunds, hitching, payouts…"
          returnKeyType="search"
          maxLength={MAX_QUESTION_LENGTH}
          value={typed}
          onChange={setTyped}
          trailing={typed ? clear : null}
        />
      </Column>
      {sought.length >= SHORTEST_SEARCH ? (
        <>
          <SearchResults sought={sought} />
          <WaysToAsk />
        </>
      ) : (
        <>
          <WaysToAsk />
          <Section title="Browse by topic">
            <TopicList />
          </Section>
        </>
      )}
    </Screen>
  );
}
