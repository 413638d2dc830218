import {createStore} from 'zustand/vanilla';

interface SystemSheetContent<Choice extends string> {
  title: string;
  message: string;
  choices: readonly Choice[];
}

interface OpenSystemSheet {
  title: string;
  message: string;
  buttons: {label: string; onClick(): void}[];
}

export const systemSheetStore = createStore<{sheet?: OpenSystemSheet}>(
  () => ({}),
);

/** Stands in for a dialog of the operating system or another app. Resolves to the chosen label. */
export const showSystemSheet = <const Choice extends string>({
  title,
  message,
  choices,
}: SystemSheetContent<Choice>): Promise<Choice> =>
  new Promise(resolve => {
    const buttons = choices.map(label => ({
      label,
      onClick: () => {
        systemSheetStore.setState({sheet: undefined});
        resolve(label);
      },
    }));
    systemSheetStore.setState({sheet: {title, message, buttons}});
  });
