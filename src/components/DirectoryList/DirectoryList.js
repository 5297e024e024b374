import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {spacing} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {PagedList} from '../PagedList/PagedList';
import {SearchField} from '../SearchField/SearchField';

/**
 * A list of cached records under a fixed search field and filters. Other props
 * go to `PagedList`.
 *
 * @param {object} props
 * @param {object} props.list A `PagedListStore`.
 * @param {object} props.counts A `RemoteRecordStore` that is refreshed with `list`.
 * @param {'buyers' | 'products'} props.resourceName Pulled into the cache with a refresh.
 * @param {object} props.searchFieldProps
 * @param {React.ReactNode} [props.filters]
 */
export const DirectoryList = observer(function DirectoryList({
  list,
  counts,
  resourceName,
  searchFieldProps,
  filters,
  ...listProps
}) {
  const {sync} = useSession();
  const listRef = useRef(null);
  const paramsJson = JSON.stringify(list.params);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [paramsJson]);

  useEffect(() => {
    if (list.isRefreshing) {
      counts.refresh();
      sync.pullResources([resourceName]);
    }
  }, [list.isRefreshing, counts, resourceName, sync]);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          maxLength={FIELD_LIMITS.searchLength}
          {...searchFieldProps}
        />
        {filters}
      </View>
      <PagedList ref={listRef} list={list} {...listProps} />
    </>
  );
});

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
