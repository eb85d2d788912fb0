/** The notifications of `phone`. On the lock screen (`isPrivate`), the text of a buzz is hidden. */
export function NotificationList({phone, notifications, isPrivate}) {
  return notifications.map(notification => {
    const {kind, peerId, title, body, stopLabel} = notification;
    const isHidden = isPrivate && kind === 'buzz';
    return (
      <div key={`${kind}:${peerId}`} className="notification">
        <button onClick={() => phone.pressNotification(notification)}>
          <strong>{isHidden ? 'Hereabouts' : title}</strong>
          {isHidden ? 'Contents hidden' : body}
        </button>
        {stopLabel && (
          <button className="chip" onClick={phone.pressStop}>
            {stopLabel}
          </button>
        )}
      </div>
    );
  });
}
