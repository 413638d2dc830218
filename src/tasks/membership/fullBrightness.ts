import {AppState} from 'react-native';
import type {Services} from '../../services';
import type {Unsubscribe} from '../../services/unsubscribe';
import {createSerialQueue} from '../../stores/serialQueue';

const FULL_LEVEL = 1;

/**
 * Keeps the screen at full brightness while the app is in the foreground. iOS
 * would keep the level in other apps, so leaving the app restores it too.
 */
export const startFullBrightness = ({
  brightness,
  crashReporter,
}: Services): Unsubscribe => {
  const runSerially = createSerialQueue();
  let savedLevel: number | undefined;

  const raiseLevel = async (): Promise<void> => {
    savedLevel ??= await brightness.getLevel();
    await brightness.setLevel(FULL_LEVEL);
  };
  const restoreLevel = async (): Promise<void> => {
    if (savedLevel !== undefined) {
      await brightness.setLevel(savedLevel);
      savedLevel = undefined;
    }
  };
  const enqueueChange = (change: () => Promise<void>): void => {
    runSerially(change).catch(crashReporter.reportError);
  };

  enqueueChange(raiseLevel);
  const subscription = AppState.addEventListener('change', state =>
    enqueueChange(state === 'active' ? raiseLevel : restoreLevel),
  );
  return () => {
    subscription.remove();
    enqueueChange(restoreLevel);
  };
};
