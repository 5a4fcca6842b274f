import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ welcome: { flexGrow: 1, justifyContent: 'center' } });
