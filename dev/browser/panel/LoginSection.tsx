import {useState} from 'react';
import {authenticateMember} from '../../../src/tasks/authenticate';
import type {Runtime} from '../../../src/tasks/runtime';
import type {PanelState} from '../../panel/types';

interface Props {
  state: PanelState;
  runtime: Runtime;
}

const LoginSection = ({
  state: {gymCode, password, logins},
  runtime,
}: Props): React.JSX.Element => {
  const [statusText, setStatusText] = useState('');
  const switchMember = async (email: string): Promise<void> => {
    setStatusText('');
    await runtime.signOut();
    const {account, isLapsed} = await authenticateMember(runtime.transport, {
      gymCode,
      email,
      password,
    });
    await runtime.startSession(account);
    if (isLapsed) {
      setStatusText(
        'This is the read-only view. To see Sign in refuse this member, sign out and type the login.',
      );
    }
  };
  return (
    <section>
      <h2>Test logins</h2>
      <p>
        Code <code>{gymCode}</code>, password <code>{password}</code>
      </p>
      {logins.map(({email, description}) => (
        <button
          key={email}
          onClick={() =>
            switchMember(email).catch(error => setStatusText(String(error)))
          }>
          {email} · {description}
        </button>
      ))}
      <output>{statusText}</output>
    </section>
  );
};

export default LoginSection;
