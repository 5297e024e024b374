import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {useAppTheme} from '../../hooks/useAppTheme';

/** An `EmptyListView` as a whole screen, outside any navigator. */
export function FullScreenMessage(messageProps) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{backgroundColor: colors.background}}
      contentContainerStyle={[
        styles.content,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <EmptyListView {...messageProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
