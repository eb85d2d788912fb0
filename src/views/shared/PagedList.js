import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/SearchField';
import {Spinner} from '../../components/Spinner';
import {useSafeDispatch} from './useSafeDispatch';

/** With fewer rows than this the list cannot scroll, so it would never ask for the next page. */
const MIN_ROW_COUNT = 12;

/**
 * A search box over a list that loads in pages. `list` is the store's `{query, hasMore, isLoaded}`,
 * `loadFirstPage(query)` and `loadNextPage()` create its thunks, and it loads only while `isActive`.
 * `emptyState` shows when there is nothing to search. Other props go to the `FlatList`.
 */
export function PagedList({
  list,
  data,
  isActive = true,
  loadFirstPage,
  loadNextPage,
  searchLabel,
  noResultMessage,
  emptyState,
  ...listProps
}) {
  const {t} = useTranslation();
  const safeDispatch = useSafeDispatch();
  const [query, setQuery] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  const search = useCallback(async () => {
    const {isOk} = await safeDispatch(loadFirstPage(query));
    setHasFailed(!isOk);
  }, [loadFirstPage, query, safeDispatch]);

  useEffect(() => {
    if (isActive) {
      search();
    }
  }, [isActive, search]);

  useEffect(() => {
    if (list.hasMore && data.length < MIN_ROW_COUNT) {
      safeDispatch(loadNextPage());
    }
  }, [data.length, list, loadNextPage, safeDispatch]);

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('lists.failed.title')}
        message={t('lists.failed.message')}
        actionLabel={t('common.retry')}
        onAction={search}
      />
    );
  }
  if (!list.isLoaded) {
    return <View style={styles.centered}>{isActive && <Spinner />}</View>;
  }
  if (
    data.length === 0 &&
    !list.hasMore &&
    query === '' &&
    list.itemsQuery === ''
  ) {
    return emptyState;
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={data}
        keyExtractor={item => item.id}
        onEndReached={() => safeDispatch(loadNextPage())}
        onEndReachedThreshold={1}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          list.hasMore ? null : (
            <EmptyState
              icon="magnify"
              title={t('lists.noResult')}
              message={noResultMessage}
            />
          )
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centered: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  search: {padding: spacing.medium, paddingBottom: spacing.small},
  content: {padding: spacing.medium, paddingTop: spacing.tiny},
});
