import {PAGE_SIZE} from '../domain/limits';
import {parseSearchTerms} from '../domain/search';

// The searchable, newest-first list that Contacts and History share. Only loaded pages are held.

export const INITIAL_LIST = {
  // The newest search, and the search that `items` belong to. They differ while a page loads.
  query: '',
  itemsQuery: '',
  items: [],
  hasMore: false,
  isRequested: false,
  isLoaded: false,
};

/** Reducers for a slice with a `list` in the shape of `INITIAL_LIST`. */
export const listReducers = {
  queryChanged(state, {payload: query}) {
    state.list.query = query;
    state.list.isRequested = true;
  },
  /** Ignores a page that arrives after the list was released, or its query or last item changed. */
  pageLoaded({list}, {payload: {query, cursorId, items, hasMore}}) {
    if (
      !list.isRequested ||
      query !== list.query ||
      (cursorId && cursorId !== list.items.at(-1)?.id)
    ) {
      return;
    }
    list.items = cursorId ? [...list.items, ...items] : items;
    list.itemsQuery = query;
    list.hasMore = hasMore;
    list.isLoaded = true;
  },
};

/**
 * Reducer step: puts `records` into the draft `list`, ordered by `timeKey`, in place of the items
 * with the same `peerId`. Leaves out those beyond the loaded pages or outside the search.
 */
export function upsertListItems(list, records, timeKey, getSearchText) {
  if (!list.isLoaded) {
    return;
  }
  const compareItems = (a, b) =>
    b[timeKey] - a[timeKey] || (a.id < b.id ? 1 : -1);
  const terms = parseSearchTerms(list.itemsQuery);
  const lastItem = list.items.at(-1);
  const belongsInList = record =>
    (!list.hasMore ||
      !lastItem ||
      record.id === lastItem.id ||
      compareItems(record, lastItem) < 0) &&
    terms.every(term => getSearchText(record).includes(term));

  const peerIds = new Set(records.map(record => record.peerId));
  list.items = [
    ...list.items.filter(item => !peerIds.has(item.peerId)),
    ...records.filter(belongsInList),
  ].sort(compareItems);
}

/**
 * Returns the thunk creators `loadFirstPage(query)` and `loadNextPage()` of one list.
 * The optional `prepareRecords(dispatch)` is awaited before a first page is read.
 */
export function createListThunks({
  actions,
  selectList,
  listRecords,
  timeKey,
  prepareRecords,
}) {
  function loadPage(lastItem) {
    return async (dispatch, getState, {database}) => {
      const {query} = selectList(getState());
      const records = await listRecords(database, {
        terms: parseSearchTerms(query),
        cursor: lastItem && {time: lastItem[timeKey], id: lastItem.id},
        limit: PAGE_SIZE + 1,
      });
      dispatch(
        actions.pageLoaded({
          query,
          cursorId: lastItem?.id,
          items: records.slice(0, PAGE_SIZE),
          hasMore: records.length > PAGE_SIZE,
        }),
      );
    };
  }

  return {
    loadFirstPage: query => async dispatch => {
      dispatch(actions.queryChanged(query));
      await prepareRecords?.(dispatch);
      await dispatch(loadPage(null));
    },
    loadNextPage: () => async (dispatch, getState) => {
      const {query, itemsQuery, items, hasMore} = selectList(getState());
      if (hasMore && query === itemsQuery) {
        await dispatch(loadPage(items.at(-1)));
      }
    },
  };
}
