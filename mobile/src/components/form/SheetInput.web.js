// A browser moves the page for its keyboard, and the sheet's own input throws there on blur.
export { TextInput as SheetInput } from 'react-native';
