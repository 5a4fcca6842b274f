import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { EmptyState } from '../ui';

/** An EmptyState that replaces the whole app, so it needs no navigator. */
export function MessagePage(props) {
  return (
    <SafeAreaView style={styles.page} role="main">
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
});
