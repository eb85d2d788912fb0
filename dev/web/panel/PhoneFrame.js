import favicon from '../favicon.svg';
import {formatDate, formatTimeOfDay} from '../formatTime';
import {Glyph} from '../Glyph';
import {NotificationList} from './NotificationList';

function SystemScreen({phone, status, timeMs}) {
  return (
    <div className="system-screen">
      <p>{formatDate(timeMs)}</p>
      <time>{formatTimeOfDay(timeMs)}</time>
      <NotificationList
        phone={phone}
        notifications={status.notifications}
        isPrivate={status.isLocked}
      />
      <button className="launcher" onClick={phone.launch}>
        {status.isRunning ? (
          <Glyph name="lock-open-outline" />
        ) : (
          <img src={favicon} alt="" />
        )}
        {status.isRunning ? 'Unlock' : 'Open Hereabouts'}
      </button>
    </div>
  );
}

/** One phone. Each app process is a new iframe, which finds its `phone` on `window.frameElement`. */
export function PhoneFrame({phone, status, timeMs, colorScheme}) {
  const isAppVisible = status.isRunning && !status.isLocked;

  function attachPhone(iframe) {
    if (iframe) {
      iframe.phone = phone;
    }
  }

  return (
    <figure className="phone">
      <figcaption>
        <strong>{phone.name}</strong>
        <span className={status.isBroadcasting ? 'badge is-active' : 'badge'}>
          {status.isBroadcasting ? 'Broadcasting' : 'Silent'}
        </span>
        <span className="badge">{status.isPro ? 'Pro' : 'Free'}</span>
      </figcaption>
      <div className="screen">
        {status.isRunning && (
          <iframe
            key={status.processId}
            ref={attachPhone}
            title={phone.name}
            src="./phone.html"
            inert={!isAppVisible}
            style={{colorScheme}}
          />
        )}
        {!isAppVisible && (
          <SystemScreen phone={phone} status={status} timeMs={timeMs} />
        )}
        {status.message && <output>{status.message}</output>}
      </div>
    </figure>
  );
}
