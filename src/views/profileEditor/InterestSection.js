import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../components/Chip';
import {InlineError} from '../../components/InlineError';
import {Section} from '../../components/Section';
import {useSnackbar} from '../../components/SnackbarProvider';
import {MAX_INTEREST_COUNT} from '../../domain/limits';
import {InterestChips} from './InterestChips';
import {InterestPickerSheet} from './InterestPickerSheet';

const SUGGESTED_IDS = [
  'hiking',
  'jazz',
  'coffee',
  'travel',
  'film',
  'startups',
  'books',
];

function mergeIds(ids, otherIds) {
  return Array.from(new Set([...ids, ...otherIds]));
}

/** Suggested and selected interests as chips, and the picker with all of them. */
export function InterestSection({selectedIds, error, onChange}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A deselected chip stays in the list, so that no chip moves under the finger.
  const [shownIds, setShownIds] = useState(() =>
    mergeIds(selectedIds, SUGGESTED_IDS),
  );

  function toggleInterest(id) {
    if (selectedIds.includes(id)) {
      onChange(selectedIds.filter(selectedId => selectedId !== id));
    } else if (selectedIds.length < MAX_INTEREST_COUNT) {
      onChange([...selectedIds, id]);
    } else {
      showSnackbar({
        message: t('profileEditor.interests.limit', {max: MAX_INTEREST_COUNT}),
      });
    }
  }

  function closePicker() {
    setShownIds(mergeIds(selectedIds, SUGGESTED_IDS));
    setIsPickerOpen(false);
  }

  return (
    <Section
      title={t('profileEditor.interests.title')}
      detail={t('profileEditor.interests.count', {
        selected: selectedIds.length,
        max: MAX_INTEREST_COUNT,
      })}
    >
      <InlineError message={error} />
      <ChipRow>
        <InterestChips
          interestIds={shownIds}
          selectedIds={selectedIds}
          onToggle={toggleInterest}
        />
        <Chip
          label={t('profileEditor.interests.seeAll')}
          icon="dots-horizontal"
          variant="tonal"
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <InterestPickerSheet
          selectedIds={selectedIds}
          onToggle={toggleInterest}
          onClose={closePicker}
        />
      )}
    </Section>
  );
}
