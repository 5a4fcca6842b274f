// Every screen that imports @towfolk/domain/profiles, and with it libphonenumber-js.
export { CompleteProfileScreen } from '../../screens/CompleteProfileScreen';
export { PersonalDetailsScreen } from '../../screens/PersonalDetailsScreen';
