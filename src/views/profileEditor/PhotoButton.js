import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import {useTheme} from '../../components/ThemeProvider';
import {Touchable} from '../../components/Touchable';

/** The draft's avatar. It opens a sheet; `onPick` receives 'camera' or 'gallery'. */
export function PhotoButton({username, thumb, isProcessing, onPick, onRemove}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function pickFrom(source) {
    setIsSheetOpen(false);
    onPick(source);
  }

  function removePhoto() {
    setIsSheetOpen(false);
    onRemove();
  }

  return (
    <View>
      <Avatar username={username} thumb={thumb} size={88} />
      <Touchable
        style={StyleSheet.absoluteFill}
        aria-label={
          thumb ? t('profileEditor.photo.change') : t('profileEditor.photo.add')
        }
        disabled={isProcessing}
        onPress={() => setIsSheetOpen(true)}
      >
        {!isProcessing && (
          <View style={[styles.badge, {borderColor: colors.background}]}>
            <IconTile icon="camera" variant="primary" size={30} isRound />
          </View>
        )}
      </Touchable>
      {isProcessing && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.progress,
            {backgroundColor: colors.primaryContainer},
          ]}
        >
          <Spinner
            color="onPrimaryContainer"
            aria-label={t('profileEditor.photo.processing')}
          />
        </View>
      )}
      {isSheetOpen && (
        <BottomSheet
          title={t('profileEditor.photo.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <Card>
            <ListRow
              icon="camera-outline"
              title={t('profileEditor.photo.camera')}
              onPress={() => pickFrom('camera')}
            />
            <ListRow
              icon="image-outline"
              title={t('profileEditor.photo.gallery')}
              onPress={() => pickFrom('gallery')}
            />
            {thumb ? (
              <ListRow
                icon="delete-outline"
                title={t('profileEditor.photo.remove')}
                isDestructive
                onPress={removePhoto}
              />
            ) : null}
          </Card>
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('profileEditor.photo.privacy')}
          </AppText>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
