import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/SearchField';
import {Section} from '../../components/Section';
import {INTEREST_GROUPS} from '../../domain/interests';
import {MAX_INTEREST_COUNT} from '../../domain/limits';
import {foldForSearch} from '../../domain/text';
import {InterestChips} from './InterestChips';

/** Returns the groups, reduced to the interests whose label contains `query`. */
function searchGroups(query, t) {
  const foldedQuery = foldForSearch(query).trim();
  const isMatch = id =>
    foldForSearch(t(`interests.names.${id}`)).includes(foldedQuery);
  return INTEREST_GROUPS.map(group => ({
    ...group,
    interestIds: group.interestIds.filter(isMatch),
  })).filter(group => group.interestIds.length > 0);
}

export function InterestPickerSheet({selectedIds, onToggle, onClose}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const groups = searchGroups(query, t);

  return (
    <BottomSheet
      title={t('profileEditor.interests.title')}
      isFullHeight
      onClose={onClose}
      footer={
        <>
          <AppText variant="label" color="textSecondary" isCentered>
            {t('profileEditor.interests.count', {
              selected: selectedIds.length,
              max: MAX_INTEREST_COUNT,
            })}
          </AppText>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <SearchField
        label={t('profileEditor.interests.search')}

        value={query}
        onChangeText={setQuery}
      />
      {groups.map(group => (
        <Section key={group.id} title={t(`interests.groups.${group.id}`)}>
          <ChipRow>
            <InterestChips
              interestIds={group.interestIds}
              selectedIds={selectedIds}
              onToggle={onToggle}
            />
          </ChipRow>
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('profileEditor.interests.noResultTitle')}
          message={t('profileEditor.interests.noResultMessage')}
        />
      )}
    </BottomSheet>
  );
}
