import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {BlockingMessage, GradientScreen} from '../../components/GradientScreen';
import {Notice} from '../../components/Notice';
import {verifyAge} from '../../redux/account/accountThunks';
import {selectIsOnline} from '../../redux/device/deviceSlice';
import {useSafeDispatch} from '../parts/useSafeDispatch';

const NOTICE_ICONS = {offline: 'cloud-off-outline', timeout: 'timer-sand'};
/** The failure reasons that have a remedy of their own. */
const EXPLAINED_REASONS = ['age_unavailable', 'scope_denied', 'not_configured'];

/** Maps a result of the age check to a `notice` that allows Retry, or a `block` of the screen. */
function getOutcome({status, reason}) {
  if (status === 'pass' || reason === 'cancelled') {
    return {};
  }
  if (status === 'offline') {
    return {notice: 'offline'};
  }
  if (reason === 'timeout') {
    return {notice: 'timeout'};
  }
  if (status === 'under18') {
    return {block: 'under18'};
  }
  return {block: EXPLAINED_REASONS.includes(reason) ? reason : 'failed'};
}

/**
 * Runs the age check and shows its outcome. `children` introduce it, `footnote` follows the
 * button, and `exitButton`, if given, stays available in every state.
 */
export function AgeGate({children, footnote, exitButton, onPass}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [isVerifying, setIsVerifying] = useState(false);
  const [{notice, block}, setOutcome] = useState({});

  async function runAgeCheck() {
    setOutcome({});
    setIsVerifying(true);
    const {isOk, value: result} = await dispatchSafely(verifyAge());
    setIsVerifying(false);
    if (isOk) {
      setOutcome(getOutcome(result));
    }
    if (result?.status === 'pass') {
      onPass?.();
    }
  }

  if (block) {
    const isUnder18 = block === 'under18';
    return (
      <GradientScreen
        footer={
          <>
            {!isUnder18 && (
              <Button
                label={t('welcome.tryAgain')}
                variant="headerButton"
                onPress={runAgeCheck}
              />
            )}
            {exitButton}
          </>
        }
      >
        <BlockingMessage
          icon={
            isUnder18 ? 'hand-back-left-outline' : 'account-question-outline'
          }
          title={t(`welcome.blocked.${block}.title`)}
          message={t(`welcome.blocked.${block}.message`)}
        />
      </GradientScreen>
    );
  }

  const shownNotice = isOnline ? notice : 'offline';
  const idleLabel = notice ? t('common.retry') : t('welcome.verify');
  return (
    <GradientScreen
      footer={
        <>
          {shownNotice && (
            <Notice
              icon={NOTICE_ICONS[shownNotice]}
              tone="header"
              title={t(`welcome.notices.${shownNotice}`)}
            />
          )}
          <Button
            label={isVerifying ? t('welcome.verifying') : idleLabel}
            icon={notice ? 'refresh' : 'google'}
            variant="headerButton"
            isLoading={isVerifying}
            onPress={runAgeCheck}
          />
          {!notice && footnote}
          {exitButton}
        </>
      }
    >
      {children}
    </GradientScreen>
  );
}
