import { useRef } from 'react';
import { Screen } from '../../components/layout';
import { Button, Chip, Column } from '../../components/ui';
import { space } from '../../theme';
import { styles } from './AssistantScreen.styles';
import { Exchange } from './components/Exchange';
import { Greeting } from './components/Greeting';
import { QuestionBox } from './components/QuestionBox';
import { useAssistant } from './useAssistant';
import { useTrailerContext } from './useTrailerContext';

export function AssistantScreen({ route }) {
  const trailer = useTrailerContext(route.params?.listingId);
  const scroller = useRef(null);
  const { exchanges, suggestions, ask, support } = useAssistant(trailer);
  // A long answer is read from its start, so the newest question goes to the top.
  const scrollHere = ({ nativeEvent }) =>
    scroller.current.scrollTo({ y: nativeEvent.layout.y - space.sm });
  const stumped = exchanges.at(-1)?.reply.kind === 'none';
  const footer = (
    <Column gap={stumped ? 'sm' : null}>
      <QuestionBox onAsk={ask} />
      <Button
        title="Talk to support"
        icon="headset-outline"
        kind={stumped ? 'primary' : 'link'}
        compact
        style={!stumped && styles.support}
        {...support}
      />
    </Column>
  );
  return (
    <Screen title="Assistant" scrollRef={scroller} footer={footer}>
      <Greeting listing={trailer.listing} />
      {exchanges.map((exchange, index) => (
        <Exchange
          key={index}
          {...exchange}
          onAsk={ask}
          onLayout={index === exchanges.length - 1 ? scrollHere : undefined}
        />
      ))}
      <Column gap="sm" align="flex-end" role="group" aria-label="Suggested questions">
        {suggestions.map((question) => (
          <Chip key={question} title={question} onPress={() => ask(question)} />
        ))}
      </Column>
    </Screen>
  );
}
