import {useEffect, useState} from 'react';
import type {Runtime} from '../../../src/tasks/runtime';
import type {PanelState} from '../../panel/types';
import LoginSection from './LoginSection';
import MailSection from './MailSection';
import OfficeSection from './OfficeSection';
import PermissionSection from './PermissionSection';
import PhoneSection from './PhoneSection';

const POLL_INTERVAL_MS = 2000;

const usePanelState = (): PanelState | undefined => {
  const [state, setState] = useState<PanelState>();
  useEffect(() => {
    const loadState = (): Promise<void> =>
      fetch('/dev/state')
        .then(response => response.json())
        .then(setState, () => setState(undefined));
    loadState();
    const interval = setInterval(loadState, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return state;
};

const Panel = ({runtime}: {runtime: Runtime}): React.JSX.Element => {
  const state = usePanelState();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <aside aria-label="Dev panel">
      <button
        className="panel-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}>
        Dev
      </button>
      <div className={isOpen ? 'panel open' : 'panel'}>
        {state && <LoginSection state={state} runtime={runtime} />}
        <PhoneSection />
        <PermissionSection />
        {state && <OfficeSection actionLabels={state.actionLabels} />}
        {state && <MailSection mails={state.mails} />}
      </div>
    </aside>
  );
};

export default Panel;
