import {getSampleCards} from './sampleCards';
import {
  createSampleConfiguration,
  getSamplePosition,
  startSamplePerson,
} from './startSamplePerson';

/** Returns the sample people on `medium`. They join one at a time, so that the page stays responsive. */
export function createCrowd({clock, medium}) {
  const peopleByUsername = new Map();
  let latestResizeId = 0;

  /** `wrapRadio` lets a test inject faults into this person's radio. */
  async function addPerson(sampleCard, wrapRadio = radio => radio) {
    const configuration = await createSampleConfiguration(sampleCard);
    if (peopleByUsername.has(sampleCard.username)) {
      return;
    }
    const radio = medium.addRadio({position: getSamplePosition(sampleCard)});
    const person = startSamplePerson({
      clock,
      radio: wrapRadio(radio),
      configuration,
    });
    peopleByUsername.set(sampleCard.username, {...person, radio});
  }

  function removePerson(username) {
    const person = peopleByUsername.get(username);
    peopleByUsername.delete(username);
    person.stop();
    person.radio.controls.remove();
  }

  /** Leaves exactly the first `count` sample people in the crowd. A later call cancels this one. */
  async function resize(count) {
    latestResizeId += 1;
    const resizeId = latestResizeId;
    const sampleCards = getSampleCards(count);
    const usernames = new Set(sampleCards.map(card => card.username));
    [...peopleByUsername.keys()]
      .filter(username => !usernames.has(username))
      .forEach(removePerson);
    for (const sampleCard of sampleCards) {
      if (
        resizeId === latestResizeId &&
        !peopleByUsername.has(sampleCard.username)
      ) {
        await addPerson(sampleCard);
        await new Promise(resolve => setTimeout(resolve));
      }
    }
  }

  return {
    addPerson,
    removePerson,
    resize,
    getPerson: username => peopleByUsername.get(username),
    getCount: () => peopleByUsername.size,
  };
}
