import { Fragment } from 'react';
import { View } from 'react-native';
import { RouteRow } from '../../../components/account/RouteRow';
import { Bubble } from '../../../components/chat/Bubble';
import { PassageBody } from '../../../components/help/PassageBody';
import { Column, Divider, ListRow, Text } from '../../../components/ui';
import { styles } from '../AssistantScreen.styles';

export function Exchange({ question, reply, onAsk, onLayout }) {
  const { kind, heading, article } = reply;
  const isUnsure = kind === 'unsure';
  return (
    <Column gap="md" onLayout={onLayout}>
      <Bubble mine>
        <Text color="onBrand">{question}</Text>
      </Bubble>
      <Bubble style={(article || isUnsure) && styles.passage}>
        {kind === 'trailer' && (
          <Text variant="eyebrow" color="brandText">
            From this listing
          </Text>
        )}
        {heading && heading !== question ? <Text variant="section">{heading}</Text> : null}
        <PassageBody passage={reply} />
        {isUnsure && (
          <View style={styles.source} role="group" aria-label="Did you mean">
            {reply.suggestions.map((suggestion) => (
              <Fragment key={suggestion}>
                <Divider />
                <ListRow title={suggestion} onPress={() => onAsk(suggestion)} />
              </Fragment>
            ))}
          </View>
        )}
        {article && (
          <View style={styles.source}>
            <Divider />
            <RouteRow
              to="HelpArticle"
              params={{ slug: article.slug }}
              icon="document-text-outline"
              title={article.title}
              detail="Read the article"
              label={`Read the article: ${article.title}`}
            />
          </View>
        )}
      </Bubble>
    </Column>
  );
}
