import {useStore} from 'zustand';
import {type Controls, controls} from '../controls';

const PhoneSection = (): React.JSX.Element => {
  const {isOffline, isDiskFull, delayMs, failure} = useStore(controls);
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={isOffline}
          onChange={({target}) =>
            controls.setState({isOffline: target.checked})
          }
        />
      </label>
      <label>
        Disk full
        <input
          type="checkbox"
          checked={isDiskFull}
          onChange={({target}) =>
            controls.setState({isDiskFull: target.checked})
          }
        />
      </label>
      <label>
        Delay
        <select
          value={delayMs}
          onChange={({target}) =>
            controls.setState({delayMs: Number(target.value)})
          }>
          <option value={0}>None</option>
          <option value={500}>0.5 s</option>
          <option value={3000}>3 s</option>
          <option value={10000}>10 s</option>
        </select>
      </label>
      <label>
        Failure
        <select
          value={failure}
          onChange={({target}) =>
            controls.setState({failure: target.value as Controls['failure']})
          }>
          <option value="none">None</option>
          <option value="unreachable">Server unreachable</option>
          <option value="serverError">Server error</option>
          <option value="lostReply">Replies to writes lost</option>
        </select>
      </label>
      <button onClick={() => window.location.reload()}>
        Force-quit and reopen
      </button>
    </section>
  );
};

export default PhoneSection;
