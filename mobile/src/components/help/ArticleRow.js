import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../ui';

/** Opens an article, at `passage` if one is given. */
export function ArticleRow({ article, passage }) {
  const navigation = useNavigation();
  const at = passage && { at: String(article.passages.indexOf(passage)) };
  return (
    <ListRow
      title={passage ? passage.heading : article.title}
      detail={passage ? article.title : article.summary}
      onPress={() => navigation.push('HelpArticle', { slug: article.slug, ...at })}
    />
  );
}
