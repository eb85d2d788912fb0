import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';

/** An `EmptyState` that fills a screen, and scrolls when the text is large. */
export function ScrollableEmptyState(props) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
