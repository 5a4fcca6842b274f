import { View } from 'react-native';
import { RouteRow } from '../../../components/account/RouteRow';
import { PassageBody } from '../../../components/help/PassageBody';
import { Card, Column, Divider, Text } from '../../../components/ui';
import { useStyles } from '../AssistantScreen.styles';

export function Exchange({ question, reply, onLayout }) {
  const styles = useStyles();
  const { kind, heading, article } = reply;
  return (
    <Column gap="md" onLayout={onLayout}>
      <View style={styles.question}>
        <Text color="onBrand">{question}</Text>
      </View>
      <Card gap="sm" style={styles.reply}>
        {kind === 'trailer' && (
          <Text variant="eyebrow" color="brandText">
            From this listing
          </Text>
        )}
        {heading && heading !== question ? <Text variant="section">{heading}</Text> : null}
        <PassageBody passage={reply} />
        {article && (
          <View style={styles.source}>
            <Divider />
            <RouteRow
              to="HelpArticle"
              params={{ slug: article.slug }}
              icon="document-text-outline"
              title={article.title}
              label={`Read the article: ${article.title}`}
            />
          </View>
        )}
      </Card>
    </Column>
  );
}
