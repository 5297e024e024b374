import {ScrollView, StyleSheet} from 'react-native';

import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {useAppTheme} from '../../hooks/useAppTheme';

/** An `EmptyListView` as a whole screen, outside any navigator. */
export function FullScreenMessage(messageProps) {
  const {colors} = useAppTheme();
  return (
    <ScrollView
      style={{backgroundColor: colors.background}}
      contentContainerStyle={styles.content}>
      <EmptyListView {...messageProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
