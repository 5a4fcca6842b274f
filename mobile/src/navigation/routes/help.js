import { ContactSupportScreen } from '../../screens/ContactSupportScreen';
import { PolicyScreen } from '../../screens/PolicyScreen';
import { AssistantScreen, HelpArticleScreen, HelpCenterScreen } from '../screenGroups';

export const helpRoutes = {
  Help: { screen: HelpCenterScreen, path: 'help' },
  HelpArticle: { screen: HelpArticleScreen, path: 'help/:slug' },
  Assistant: { screen: AssistantScreen, path: 'assistant' },
  ContactSupport: {
    screen: ContactSupportScreen,
    path: 'support',
    needs: 'account',
    slidesUp: true,
  },
  Terms: { screen: PolicyScreen, path: 'terms' },
  Privacy: { screen: PolicyScreen, path: 'privacy' },
};
