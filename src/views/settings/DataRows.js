import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListRow} from '../../components/ListRow';
import {selectIsAgeVerified} from '../../redux/account/accountSlice';
import {withdrawAgeCheck} from '../../redux/account/accountThunks';
import {deleteAllData} from '../../redux/app/appThunks';
import {DestructiveActionDialog} from '../parts/DestructiveActionDialog';
import {NavigationRow} from '../parts/NavigationRow';

export function AgeCheckRow() {
  const {t} = useTranslation();
  const isAgeVerified = useSelector(selectIsAgeVerified);

  if (!isAgeVerified) {
    return (
      <NavigationRow
        icon="account-check-outline"
        title={t('settings.ageCheck.verify')}
        subtitle={t('settings.ageCheck.verifyDescription')}
        routeName="AgeCheck"
      />
    );
  }
  return (
    <ConfirmedActionRow
      icon="account-cancel-outline"
      title={t('settings.ageCheck.withdraw')}
      subtitle={t('settings.ageCheck.withdrawDescription')}
      dialog={{
        title: t('settings.ageCheck.title'),
        message: t('settings.ageCheck.message'),
        confirmLabel: t('settings.ageCheck.confirm'),
      }}
      createThunk={withdrawAgeCheck}
    />
  );
}

export function DeleteAllDataRow() {
  const {t} = useTranslation();

  return (
    <ConfirmedActionRow
      icon="delete-forever-outline"
      title={t('settings.deleteAll.action')}
      subtitle={t('settings.deleteAll.description')}
      isDestructive
      dialog={{
        title: t('settings.deleteAll.title'),
        message: t('settings.deleteAll.message'),
        confirmLabel: t('settings.deleteAll.confirm'),
      }}
      createThunk={deleteAllData}
    />
  );
}

function ConfirmedActionRow({dialog, createThunk, ...rowProps}) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow onPress={() => setIsConfirming(true)} {...rowProps} />
      {isConfirming && (
        <DestructiveActionDialog
          icon={rowProps.icon}
          createThunk={createThunk}
          onClose={() => setIsConfirming(false)}
          {...dialog}
        />
      )}
    </>
  );
}
