import {act, render, screen, within} from '@testing-library/react-native';
import {View} from 'react-native';
import {App} from '../../App';

/** Lets `durationMs` of virtual time pass, and the screens render what changed. */
export function advanceRendered(simulation, durationMs = 0) {
  return act(() => simulation.advance(durationMs));
}

/**
 * Renders the app of each of `phones`, and returns the queries for each, in the same order.
 * One `render` call holds them all, because a second call detaches the first tree's elements.
 */
export async function renderPhones(
  simulation,
  phones,
  {MapComponent = null} = {},
) {
  render(
    <View>
      {phones.map((phone, index) => (
        <View key={index} testID={`phone-${index}`}>
          <App store={phone.store} MapComponent={MapComponent} />
        </View>
      ))}
    </View>,
  );
  await advanceRendered(simulation);
  return phones.map((phone, index) =>
    within(screen.getByTestId(`phone-${index}`)),
  );
}
