import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {View} from 'react-native';
import {App} from '../../App';

/** Long enough for a screen transition to end under React Native's animation mock. */
const TRANSITION_MS = 50;

/** Lets `durationMs` of virtual time pass, and the screens render what changed. */
export async function advanceRendered(simulation, durationMs = 0) {
  await act(() => simulation.advance(durationMs));
  await act(async () => jest.advanceTimersByTime(TRANSITION_MS));
}

/** Returns the queries for the app in `element`, with actions that wait for their effects. */
function createAppDriver(simulation, element) {
  const queries = within(element);

  /** Runs `action`, such as a control of a fake service. It must not wait for virtual time. */
  async function perform(action) {
    await act(async () => action());
    await advanceRendered(simulation);
  }

  function pressElement(control) {
    return perform(() => {
      fireEvent.press(control);
    });
  }

  return {
    ...queries,
    perform,
    pressElement,
    /** Presses the control with the accessible `name`, a string or a pattern. */
    press: (name, role = 'button') =>
      pressElement(queries.getByRole(role, {name})),
    /** Replaces the text of the input named `label`. */
    enterText: (label, text) => {
      const input = queries.getByLabelText(label);
      return perform(() => fireEvent.changeText(input, text));
    },
  };
}

/**
 * Renders the app of each of `phones`, and returns a driver for each, in the same order.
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
    createAppDriver(simulation, screen.getByTestId(`phone-${index}`)),
  );
}
