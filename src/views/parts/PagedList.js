import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/SearchField';
import {Spinner} from '../../components/Spinner';
import {useTheme} from '../../components/ThemeProvider';
import {useSafeDispatch} from './useSafeDispatch';

/** With fewer rows than this the list cannot scroll, so it would never ask for the next page. */
const MIN_ROW_COUNT = 12;

/**
 * A search box over a list that loads in pages. `list` is the store's `{query, hasMore, isLoaded}`,
 * `loadFirstPage(query)` and `loadNextPage()` create its thunks, and it loads only while `isActive`.
 * `emptyState` holds the props of the `EmptyState` that shows when there is nothing to search.
 * Other props go to the `FlatList`.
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
  const dispatchSafely = useSafeDispatch();
  const {isLargeText} = useTheme();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  useScrollToTop(listRef);

  const search = useCallback(async () => {
    const {isOk} = await dispatchSafely(loadFirstPage(query));
    setHasFailed(!isOk);
  }, [loadFirstPage, query, dispatchSafely]);

  useEffect(() => {
    if (isActive) {
      search();
    }
  }, [isActive, search]);

  useEffect(() => {
    if (list.hasMore && data.length < MIN_ROW_COUNT) {
      dispatchSafely(loadNextPage());
    }
  }, [data.length, list, loadNextPage, dispatchSafely]);

  if (hasFailed) {
    return (
      <ScrollableEmptyState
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
    return <ScrollableEmptyState {...emptyState} />;
  }

  // With large text a pinned search box would leave room for one row, so it scrolls with the list.
  const searchField = (
    <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
  );
  return (
    <>
      {!isLargeText && <View style={styles.pinnedSearch}>{searchField}</View>}
      <FlatList
        ref={listRef}
        data={data}
        keyExtractor={item => item.id}
        onEndReached={() => dispatchSafely(loadNextPage())}
        onEndReachedThreshold={1}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={isLargeText ? searchField : null}
        ListHeaderComponentStyle={styles.scrollingSearch}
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

function ScrollableEmptyState(props) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
    >
      <EmptyState isCentered {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  centered: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  pinnedSearch: {padding: spacing.medium, paddingBottom: spacing.small},
  scrollingSearch: {paddingVertical: spacing.compact},
  content: {padding: spacing.medium, paddingTop: spacing.tiny},
});
