import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, shadows, spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {SelectionMark} from '../../components/SelectionMark';
import {useTheme} from '../../components/ThemeProvider';
import {Touchable} from '../../components/Touchable';

export function ProductPicker({products, selectedId, onSelect}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.plans')}
      style={[styles.picker, !isLargeText && styles.horizontal]}
    >
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          isSelected={product.id === selectedId}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

function ProductOption({product, isSelected, onPress}) {
  const {t} = useTranslation();
  const {colors, isLargeText} = useTheme();
  const name = t(`paywall.periods.${product.period}.name`);
  const unit = t(`paywall.periods.${product.period}.unit`);
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.primary : colors.surface,
  };

  return (
    <Touchable
      role="radio"
      aria-label={t('paywall.product', {name, price: product.price, unit})}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, !isLargeText && styles.fill, surfaceStyle]}
    >
      <View style={styles.fill}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="heading">{product.price}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {unit}
        </AppText>
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.compact},
  horizontal: {flexDirection: 'row'},
  option: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.compact,
    borderWidth: 2,
    borderRadius: radius.card,
    ...shadows.card,
  },
  fill: {flex: 1},
});
