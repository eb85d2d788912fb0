import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {completePermissionsStep} from '../../redux/account/accountThunks';
import {
  selectHasRequiredPermissions,
  selectPermissions,
} from '../../redux/device/deviceSlice';
import {BluetoothNotice} from '../parts/BluetoothNotice';
import {useSafeDispatch} from '../parts/useSafeDispatch';
import {PermissionRow} from './PermissionRow';

export function PermissionsScreen() {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const permissions = useSelector(selectPermissions);
  const canContinue = useSelector(selectHasRequiredPermissions);

  return (
    <Screen
      header={
        <Header
          overline={t('common.setupStep', {step: 2})}
          title={t('permissions.title')}
        />
      }
      footer={
        <Button
          label={t('permissions.continue')}
          accessibilityHint={
            canContinue ? undefined : t('permissions.continueHint')
          }
          isDisabled={!canContinue}
          onPress={() => dispatchSafely(completePermissionsStep())}
        />
      }
    >
      <PermissionSection
        title={t('permissions.required')}
        permissions={permissions.filter(({isRequired}) => isRequired)}
      />
      <BluetoothNotice />
      <PermissionSection
        title={t('permissions.optional')}
        permissions={permissions.filter(({isRequired}) => !isRequired)}
      />
    </Screen>
  );
}

function PermissionSection({title, permissions}) {
  if (permissions.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        {permissions.map(permission => (
          <PermissionRow key={permission.id} permission={permission} />
        ))}
      </Card>
    </Section>
  );
}
