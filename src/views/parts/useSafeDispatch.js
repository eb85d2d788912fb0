import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useSnackbar} from '../../components/SnackbarProvider';

/**
 * Returns a function that dispatches a thunk and never rejects. It resolves `{isOk: true, value}`
 * with the thunk's result, or shows a snackbar and resolves `{isOk: false}` when the thunk throws.
 */
export function useSafeDispatch() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();

  return useCallback(
    async thunk => {
      try {
        return {isOk: true, value: await dispatch(thunk)};
      } catch {
        showSnackbar({message: t('common.actionFailed')});
        return {isOk: false};
      }
    },
    [dispatch, showSnackbar, t],
  );
}
