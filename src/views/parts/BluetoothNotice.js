import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Notice} from '../../components/Notice';
import {useAnnouncement} from '../../components/useAnnouncement';
import {BluetoothState} from '../../domain/radio';
import {selectBluetoothState} from '../../redux/device/deviceSlice';
import {requestBluetoothEnable} from '../../redux/device/deviceThunks';
import {useSafeDispatch} from './useSafeDispatch';

/** Offers to turn Bluetooth on while it is off, or says that the phone has none. */
export function BluetoothNotice({style}) {
  const {t} = useTranslation();
  const bluetoothState = useSelector(selectBluetoothState);

  if (bluetoothState === BluetoothState.UNSUPPORTED) {
    return (
      <Notice
        icon="bluetooth-off"
        title={t('permissions.bluetooth.unsupported')}
        message={t('permissions.bluetooth.unsupportedMessage')}
        style={style}
      />
    );
  }
  return bluetoothState === BluetoothState.POWERED_OFF ? (
    <BluetoothOffNotice style={style} />
  ) : null;
}

function BluetoothOffNotice({style}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const [hasSystemPrompt, setHasSystemPrompt] = useState(true);
  const instructions = hasSystemPrompt
    ? undefined
    : t('permissions.bluetooth.instructions');
  useAnnouncement(instructions);

  async function enableBluetooth() {
    const {value} = await dispatchSafely(requestBluetoothEnable());
    setHasSystemPrompt(value !== false);
  }

  return (
    <Notice
      icon="bluetooth-off"
      title={t('permissions.bluetooth.off')}
      message={instructions}
      actionLabel={
        hasSystemPrompt ? t('permissions.bluetooth.turnOn') : undefined
      }
      onAction={enableBluetooth}
      style={style}
    />
  );
}
