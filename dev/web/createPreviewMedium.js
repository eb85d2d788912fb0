import {createMedium} from '../../test/simulation/medium';
import {RELIABLE_MODEL} from '../../test/simulation/models';

// Sample people relay no cards, so a phone connects to each one. Short delays and the largest MTU
// keep that quick in a crowd.
const MODEL = {...RELIABLE_MODEL, connectDelayMs: 10, openDelayMs: 10};
const MTU = 517;

export function createPreviewMedium(clock) {
  const medium = createMedium({clock, model: MODEL});
  return {addRadio: options => medium.addRadio({...options, mtu: MTU})};
}
