import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {useTheme} from './ThemeProvider';

/** One benefit, with an icon. `isOnHeader` selects the colors for a `Hero`. */
export function FeatureRow({icon, title, description, isOnHeader}) {
  const {isLargeText} = useTheme();

  return (
    <View accessible style={styles.row}>
      {!isLargeText && (
        <IconTile icon={icon} variant={isOnHeader ? 'headerTile' : 'tonal'} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isOnHeader ? 'onHeader' : 'text'}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color={isOnHeader ? 'onHeader' : 'textSecondary'}
        >
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 14},
  text: {flex: 1},
});
