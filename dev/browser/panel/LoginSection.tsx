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
  const [errorText, setErrorText] = useState('');
  const switchMember = async (email: string): Promise<void> => {
    setErrorText('');
    await runtime.signOut();
    const {account} = await authenticateMember(runtime.transport, {
      gymCode,
      email,
      password,
    });
    await runtime.startSession(account);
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
            switchMember(email).catch(error => setErrorText(String(error)))
          }>
          {email} · {description}
        </button>
      ))}
      <output>{errorText}</output>
    </section>
  );
};

export default LoginSection;
