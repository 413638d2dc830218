import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import App from '../../src/App';
import {createRuntime} from '../../src/tasks/runtime';
import {createBrowserServices} from './browserServices';
import {controls} from './controls';
import Panel from './panel/Panel';
import Banners from './system/Banners';
import SystemSheet from './system/SystemSheet';

const renderInto = (elementId: string, content: React.JSX.Element): void => {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(element).render(content);
};

// Detaches the screens of unfocused tabs, which is the default on a phone.
enableScreens();

const runtime = createRuntime(createBrowserServices());

// Browser tests set the same controls as the panel.
Object.assign(window, {devControls: controls});

renderInto('app', <App runtime={runtime} />);
renderInto(
  'dev',
  <>
    <Banners />
    <SystemSheet />
    {import.meta.env.DEV && <Panel runtime={runtime} />}
  </>,
);
