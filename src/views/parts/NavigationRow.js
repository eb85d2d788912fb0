import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components/ListRow';

/** A `ListRow` that opens the screen `routeName`. */
export function NavigationRow({routeName, ...rowProps}) {
  const navigation = useNavigation();

  return (
    <ListRow
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}
