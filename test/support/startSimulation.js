import {createSimulation} from './createSimulation';

const simulations = [];

afterEach(() => {
  simulations.splice(0).forEach(simulation => simulation.dispose());
});

/** Returns a simulation that is disposed of after the current test. */
export function startSimulation(options) {
  const simulation = createSimulation(options);
  simulations.push(simulation);
  return simulation;
}
