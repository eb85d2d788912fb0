import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {GroupedRow} from '../../components/GroupedRow';
import {Notice} from '../../components/Notice';
import {getNamesakeSuffixes} from '../../domain/person';
import {selectIsForeground} from '../../redux/device/deviceSlice';
import {
  historyClosed,
  selectEncounters,
  selectHasHistoryWriteFailed,
  selectHistoryList,
} from '../../redux/history/historySlice';
import {loadHistory, loadMoreHistory} from '../../redux/history/historyThunks';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatDay} from '../parts/formatDate';
import {PagedList} from '../parts/PagedList';
import {EncounterRow} from './EncounterRow';

/** Holds the list while History is the selected tab, also under Peer Detail, and releases it after. */
function useIsHistoryActive() {
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);
  const isSelectedTab = useNavigationState(
    ({routes, index}) => routes[index].name === 'History',
  );
  const isActive = isForeground && isSelectedTab;

  useEffect(() => {
    if (!isActive) {
      dispatch(historyClosed());
    }
  }, [dispatch, isActive]);
  return isActive;
}

export function EncounterList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isActive = useIsHistoryActive();
  const list = useSelector(selectHistoryList);
  const encounters = useSelector(selectEncounters);
  const nowMs = useSelector(selectNowMs);
  const hasWriteFailed = useSelector(selectHasHistoryWriteFailed);
  const suffixes = useMemo(() => getNamesakeSuffixes(list.items), [list.items]);

  function getDay(index) {
    return (
      encounters[index] && formatDay(encounters[index].firstSeenAt, nowMs, t)
    );
  }

  function renderEncounter({item: encounter, index}) {
    const day = getDay(index);
    const isFirst = day !== getDay(index - 1);
    return (
      <>
        {isFirst && (
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            style={[styles.day, index > 0 && styles.laterDay]}
          >
            {day}
          </AppText>
        )}
        <GroupedRow isFirst={isFirst} isLast={day !== getDay(index + 1)}>
          <EncounterRow
            encounter={encounter}
            suffix={suffixes[encounter.peerId]}
          />
        </GroupedRow>
      </>
    );
  }

  return (
    <>
      {hasWriteFailed && (
        <Notice
          icon="harddisk-remove"
          title={t('history.writeFailed.title')}
          message={t('history.writeFailed.message')}
          style={styles.notice}
        />
      )}
      <PagedList
        list={list}
        data={encounters}
        isActive={isActive}
        loadFirstPage={loadHistory}
        loadNextPage={loadMoreHistory}
        renderItem={renderEncounter}
        searchLabel={t('history.search')}
        noResultMessage={t('history.noResult')}
        emptyState={{
          icon: 'history',
          title: t('history.empty.title'),
          message: t('history.empty.message'),
          actionLabel: t('history.empty.action'),
          onAction: () => navigation.navigate('Radar'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {margin: spacing.medium, marginBottom: 0},
  day: {
    paddingHorizontal: 2,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.small,
  },
  laterDay: {paddingTop: spacing.medium},
});
