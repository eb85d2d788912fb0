import {useState} from 'react';
import {getThumbnailUri} from '../../../src/domain/card';

const BUZZ_TEXT = 'Hi from row 3!';
const BUZZ_RESULTS = {
  sending: 'Buzzing…',
  delivered: 'Buzz delivered',
  unacknowledged: 'No answer',
  not_connected: 'Phone not found',
};

/** One named sample person. `presence` is `{thumb}` while they are in the room, else null. */
export function PersonRow({preview, sampleCard, presence, phoneStatuses}) {
  const {crowd, phones} = preview;
  const {username} = sampleCard;
  const [buzzResult, setBuzzResult] = useState(null);

  async function sendBuzz(phone) {
    setBuzzResult('sending');
    setBuzzResult(
      await crowd.getPerson(username).sendBuzz(phone.getUsername(), BUZZ_TEXT),
    );
  }

  return (
    <div className="row" role="group" aria-label={username}>
      {presence?.thumb ? (
        <img className="avatar" src={getThumbnailUri(presence.thumb)} alt="" />
      ) : (
        <span className="avatar">{username[0]}</span>
      )}
      <span className="row-label">
        {username}
        <small role="status">
          {presence ? BUZZ_RESULTS[buzzResult] : 'Away'}
        </small>
      </span>
      {presence &&
        phones.map((phone, index) => (
          <button
            key={phone.name}
            className="chip"
            disabled={
              buzzResult === 'sending' || !phoneStatuses[index].isBroadcasting
            }
            onClick={() => sendBuzz(phone)}
          >
            {phone.name.replace('Phone', 'Buzz')}
          </button>
        ))}
      <button
        className="chip is-muted"
        onClick={() =>
          presence ? crowd.removePerson(username) : crowd.addPerson(sampleCard)
        }
      >
        {presence ? 'Leave' : 'Join'}
      </button>
    </div>
  );
}
