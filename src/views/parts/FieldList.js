import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {spacing} from '../../assets/theme';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useSnackbar} from '../../components/SnackbarProvider';
import {formatFieldValue, getFieldUrl} from '../../domain/fieldLink';
import {selectIsOnline} from '../../redux/device/deviceSlice';
import {copyText, openFieldLink} from '../../redux/device/deviceThunks';
import {describeField} from './describeField';
import {useSafeDispatch} from './useSafeDispatch';

/** The links of another person's card. Each can be copied, and opened if it has a URL. */
export function FieldList({fields}) {
  return (
    <Card>
      {fields.map((field, index) => (
        <FieldRow key={index} field={field} />
      ))}
    </Card>
  );
}

function FieldRow({field}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  const isOnline = useSelector(selectIsOnline);
  const isLink = getFieldUrl(field) !== null;
  const typeName = t(`fields.types.${field.type}`);

  async function copyValue() {
    const {isOk} = await dispatchSafely(copyText(field.value));
    if (isOk) {
      showSnackbar({message: t('fields.copied')});
    }
  }

  async function openLink() {
    const {value} = await dispatchSafely(openFieldLink(field));
    if (value?.error) {
      showSnackbar({
        message: t(`fields.openErrors.${value.error}`),
        actionLabel: t('fields.copyAction'),
        onAction: copyValue,
      });
    }
  }

  const linkProps = {
    role: 'link',
    trailingIcon: isOnline ? 'open-in-new' : 'cloud-off-outline',
    onPress: openLink,
  };

  return (
    <ListRow
      icon={FIELD_ICONS[field.type]}
      title={formatFieldValue(field)}
      subtitle={
        isLink && !isOnline
          ? t('fields.needsConnection', {type: typeName})
          : typeName
      }
      action={
        <IconButton
          icon="content-copy"
          label={t('fields.copy', {field: describeField(field, t)})}
          onPress={copyValue}
        />
      }
      isActionCompact
      style={styles.row}
      {...(isLink && linkProps)}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingRight: spacing.tiny, columnGap: spacing.tiny},
});
