import {lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

/**
 * Options for `createSelector` that keep the previous result while its entries are the same, so
 * subscribers do not render. A selector that takes the time needs them: the default cache keeps a
 * result for every tick.
 */
export const STABLE_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};
