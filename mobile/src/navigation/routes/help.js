import { AssistantScreen } from '../../screens/AssistantScreen';
import { ContactSupportScreen } from '../../screens/ContactSupportScreen';
import { HelpArticleScreen } from '../../screens/HelpArticleScreen';
import { HelpCenterScreen } from '../../screens/HelpCenterScreen';
import { PolicyScreen } from '../../screens/PolicyScreen';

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
