import type {ReactNode} from 'react';
import type {CaughtMail} from '../../panel/types';

const renderTextWithLinks = (text: string): ReactNode[] =>
  text.split(/(https?:\/\/\S+)/).map((part, index) =>
    /^https?:\/\//.test(part) ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    ),
  );

const MailSection = ({mails}: {mails: CaughtMail[]}): React.JSX.Element => (
  <section>
    <h2>Caught mail</h2>
    {mails.length === 0 && <p>Nothing sent yet.</p>}
    {mails.map(({to, subject, text}, index) => (
      <details key={mails.length - index}>
        <summary>
          {subject} · {to}
        </summary>
        <pre>{renderTextWithLinks(text)}</pre>
      </details>
    ))}
  </section>
);

export default MailSection;
