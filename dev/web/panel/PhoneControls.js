import {Glyph} from '../Glyph';
import {Row, Section, SelectRow, SwitchRow} from './controls';
import {NotificationList} from './NotificationList';

const AGE_RESULTS = {
  pass: 'Adult',
  under18: 'Under 18',
  fail: 'Refused',
  slow: 'No answer',
};
const PROMPT_ANSWERS = {granted: 'Allow', denied: 'Deny'};
const PERMISSION_STATUSES = {
  not_asked: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
};
const PERMISSION_ROWS = {
  bluetooth: {icon: 'bluetooth-connect', label: 'Bluetooth access'},
  location: {icon: 'map-marker-outline', label: 'Location access'},
  nearbyWifi: {icon: 'access-point', label: 'Nearby Wi-Fi'},
  notifications: {icon: 'bell-outline', label: 'Notifications'},
};

export function PhoneControls({phone, status}) {
  const createSetter = id => value => phone.setSetting(id, value);

  return (
    <>
      <div className="actions">
        <button onClick={status.isLocked ? phone.launch : phone.lock}>
          <Glyph
            name={status.isLocked ? 'lock-open-outline' : 'lock-outline'}
          />
          {status.isLocked ? 'Unlock' : 'Lock'}
        </button>
        <button onClick={status.isRunning ? phone.kill : phone.launch}>
          <Glyph
            name={status.isRunning ? 'close-octagon-outline' : 'play-outline'}
          />
          {status.isRunning ? 'Kill app' : 'Open app'}
        </button>
        <button onClick={phone.reset}>
          <Glyph name="restore" />
          Reset
        </button>
      </div>
      {status.notifications.length > 0 && (
        <Section title="Notifications">
          <NotificationList
            phone={phone}
            notifications={status.notifications}
          />
        </Section>
      )}
      <Section title="Device">
        <SwitchRow
          icon="bluetooth"
          label="Bluetooth"
          isOn={status.isBluetoothOn}
          onChange={phone.setBluetoothOn}
        />
        <SwitchRow
          icon="crosshairs-gps"
          label="Location services"
          isOn={status.isLocationOn}
          onChange={createSetter('isLocationOn')}
        />
        <SwitchRow
          icon="wifi"
          label="Internet"
          isOn={status.isOnline}
          onChange={createSetter('isOnline')}
        />
      </Section>
      <Section title="Account">
        <SelectRow
          icon="google"
          label="Age result"
          options={AGE_RESULTS}
          value={status.ageResult}
          onChange={createSetter('ageResult')}
        />
        <Row as="div" icon="star-four-points-outline" label="Pro">
          <button
            className="chip"
            aria-label="Grant Pro"
            onClick={phone.grantPro}
          >
            Grant
          </button>
          <button
            className="chip"
            aria-label="Expire Pro"
            disabled={!status.isPro}
            onClick={phone.expirePro}
          >
            Expire
          </button>
        </Row>
        <SwitchRow
          icon="credit-card-off-outline"
          label="Refuse purchases"
          isOn={status.isRefusingPurchases}
          onChange={createSetter('isRefusingPurchases')}
        />
      </Section>
      <Section title="Permissions">
        <SelectRow
          icon="comment-question-outline"
          label="Answer to prompts"
          options={PROMPT_ANSWERS}
          value={status.promptAnswer}
          onChange={createSetter('promptAnswer')}
        />
        {status.permissions.map(permission => (
          <SelectRow
            key={permission.id}
            {...PERMISSION_ROWS[permission.id]}
            options={PERMISSION_STATUSES}
            value={permission.status}
            onChange={value => phone.setPermissionStatus(permission.id, value)}
          />
        ))}
      </Section>
    </>
  );
}
