import {useStore} from 'zustand';
import {systemSheetStore} from './systemSheetStore';

const SystemSheet = (): React.JSX.Element | null => {
  const {sheet} = useStore(systemSheetStore);
  if (!sheet) {
    return null;
  }
  return (
    <div className="system-backdrop">
      <div className="system-sheet" role="dialog" aria-label={sheet.title}>
        <h2>{sheet.title}</h2>
        <p>{sheet.message}</p>
        {sheet.buttons.map(({label, onClick}) => (
          <button key={label} onClick={onClick}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
};

export default SystemSheet;
