import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Chip, ChipRow} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {useTheme} from '../../components/ThemeProvider';
import {useAnnouncement} from '../../components/useAnnouncement';
import {getSharedInterests} from '../../domain/interests';
import {MAX_BUZZ_LENGTH, MAX_BUZZES_PER_HOUR} from '../../domain/limits';
import {selectOwnInterests} from '../../redux/radar/peerSelectors';

const PRESET_IDS = ['greeting', 'coffee', 'hello'];
const TEXT_ERRORS = ['empty', 'too_long'];
const REFUSAL_STYLES = {
  failed: {icon: 'alert-circle-outline', tone: 'error'},
  out_of_range: {icon: 'signal-off', tone: 'warning'},
  peer_limit: {icon: 'timer-sand', tone: 'warning'},
  hourly_limit: {icon: 'timer-sand', tone: 'warning'},
};

function buildPresets(sharedInterestId, t) {
  const presets = PRESET_IDS.map(id => t(`buzz.presets.${id}`));
  if (!sharedInterestId) {
    return presets;
  }
  const interest = t(`interests.names.${sharedInterestId}`);
  const isAbbreviation = interest === interest.toUpperCase();
  return [
    t('buzz.presets.sharedInterest', {
      interest: isAbbreviation ? interest : interest.toLowerCase(),
    }),
    ...presets,
  ];
}

/** Composes a buzz to the owner of `card`. `composer` comes from `useBuzzComposer`. */
export function BuzzSheet({card, composer}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const ownInterests = useSelector(selectOwnInterests);
  const {
    isReachable,
    draft,
    isSending,
    refusal,
    closeSheet,
    changeDraft,
    sendText,
  } = composer;
  const presets = buildPresets(
    getSharedInterests(card.interests, ownInterests)[0],
    t,
  );
  const text = draft ?? presets[0];
  const error = isReachable ? refusal?.error : 'out_of_range';
  const canSend = isReachable && !isSending;
  useAnnouncement(isSending ? t('buzz.statuses.sent') : null);

  // With large text these would push the input out of view, so they follow it.
  const presetChips = (
    <ChipRow role="radiogroup" aria-label={t('buzz.presets.label')}>
      {presets.map(preset => (
        <Chip
          key={preset}
          role="radio"
          label={preset}
          isSelected={preset === text}
          disabled={isSending}
          onPress={() => changeDraft(preset)}
        />
      ))}
    </ChipRow>
  );

  return (
    <BottomSheet
      title={t('buzz.title', {username: card.username})}
      onClose={closeSheet}
      footer={
        <Button
          label={t(isSending ? 'buzz.statuses.sent' : 'buzz.send')}
          icon="hand-wave"
          isLoading={isSending}
          isDisabled={!isReachable}
          onPress={() => sendText(text)}
        />
      }
    >
      {error in REFUSAL_STYLES && (
        <Notice
          {...REFUSAL_STYLES[error]}
          title={t(`buzz.refusals.${error}.title`, {
            minutes: refusal?.waitMinutes,
          })}
          message={t(`buzz.refusals.${error}.message`, {
            limit: MAX_BUZZES_PER_HOUR,
          })}
        />
      )}
      {!isLargeText && presetChips}
      <TextField
        label={t('buzz.message')}
        value={text}
        characterLimit={MAX_BUZZ_LENGTH}
        error={
          TEXT_ERRORS.includes(error)
            ? t(`buzz.errors.${error}`, {limit: MAX_BUZZ_LENGTH})
            : undefined
        }
        readOnly={isSending}
        selectTextOnFocus={presets.includes(text)}
        multiline
        blurOnSubmit
        enterKeyHint="send"
        onChangeText={changeDraft}
        onSubmitEditing={() => canSend && sendText(text)}
      />
      {isLargeText && presetChips}
    </BottomSheet>
  );
}
