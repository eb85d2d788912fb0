import {useState} from 'react';
import {pickProfilePhoto} from '../../redux/profiles/pickProfilePhoto';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** `pickPhoto(source)` passes a new thumbnail to `onPicked`. A cancelled pick is not an error. */
export function usePhotoPicker(onPicked) {
  const dispatchSafely = useSafeDispatch();
  const [isProcessing, setIsProcessing] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function pickPhoto(source) {
    setErrorCode(null);
    setIsProcessing(true);
    const {value: result} = await dispatchSafely(pickProfilePhoto(source));
    setIsProcessing(false);
    if (result?.value) {
      onPicked(result.value);
    } else if (result && result.error !== 'cancelled') {
      setErrorCode(result.error);
    }
  }

  return {
    isProcessing,
    errorCode,
    pickPhoto,
    clearError: () => setErrorCode(null),
  };
}
