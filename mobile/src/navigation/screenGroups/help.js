// Every screen that imports @towfolk/domain/help.
export { AssistantScreen } from '../../screens/AssistantScreen';
export { DriveOffScreen } from '../../screens/DriveOffScreen';
export { HelpArticleScreen } from '../../screens/HelpArticleScreen';
export { HelpCenterScreen } from '../../screens/HelpCenterScreen';
export { LoadPlanScreen, TripLoadPlanScreen } from '../../screens/LoadPlanScreen';
