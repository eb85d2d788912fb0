import {Dialog} from '../../components/Dialog';
import {useSafeDispatch} from './useSafeDispatch';

/** A `Dialog` that closes on confirmation and dispatches the thunk that `createThunk` returns. */
export function DestructiveActionDialog({
  createThunk,
  onClose,
  ...dialogProps
}) {
  const dispatchSafely = useSafeDispatch();

  function handleConfirm() {
    onClose();
    dispatchSafely(createThunk());
  }

  return (
    <Dialog
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
      {...dialogProps}
    />
  );
}
