import {useState} from 'react';

const OfficeSection = ({
  actionLabels,
}: {
  actionLabels: string[];
}): React.JSX.Element => {
  const [resultText, setResultText] = useState('');
  const runAction = async (actionIndex: number): Promise<void> => {
    const response = await fetch(`/dev/actions/${actionIndex}`, {
      method: 'POST',
    });
    setResultText(await response.text());
  };
  return (
    <section>
      <h2>Back office</h2>
      {actionLabels.map((label, index) => (
        <button key={label} onClick={() => runAction(index)}>
          {label}
        </button>
      ))}
      <output>{resultText}</output>
    </section>
  );
};

export default OfficeSection;
