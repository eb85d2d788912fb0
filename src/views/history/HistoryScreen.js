import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {ClearHistoryButton} from './ClearHistoryButton';
import {EncounterList} from './EncounterList';
import {HistoryUpsell} from './HistoryUpsell';

export function HistoryScreen() {
  const {t} = useTranslation();

  const hasProAccess = useSelector(selectHasProAccess);

  if (!hasProAccess) {
    return (
      <Screen header={<Header title={t('history.title')} />}>
        <HistoryUpsell />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('history.title')}
          subtitle={t('history.subtitle')}
          actions={<ClearHistoryButton />}
        />
      }
    >
      <EncounterList />
    </Screen>
  );
}
