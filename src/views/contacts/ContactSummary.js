import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectOwnInterests} from '../../redux/radar/peerSelectors';
import {selectNowMs} from '../../redux/time/timeSlice';
import {CardSummary} from '../parts/CardSummary';
import {formatDate, formatTime} from '../parts/formatDate';

export function ContactSummary({contact}) {
  const {t} = useTranslation();

  const ownInterests = useSelector(selectOwnInterests);
  const date = useSelector(state =>
    formatDate(contact.metAt, selectNowMs(state), t),
  );
  const time = formatTime(contact.metAt, t);

  return (
    <CardSummary
      card={contact.card}
      size="large"
      detail={t('contacts.detail.metAt', {date, time})}
      sharedIds={ownInterests}
    />
  );
}
