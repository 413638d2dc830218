import type {Brightness} from '../../../src/services/brightness';

const INITIAL_LEVEL = 0.5;

/** A page cannot change the display, so the level is kept in the root element's `data-brightness`. */
export const brightness: Brightness = {
  getLevel: async () =>
    Number(document.documentElement.dataset.brightness ?? INITIAL_LEVEL),
  setLevel: async level => {
    document.documentElement.dataset.brightness = String(level);
  },
};
