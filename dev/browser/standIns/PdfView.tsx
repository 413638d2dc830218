import type {PdfViewProps} from '../../../src/services/pdfView';

const FRAME_STYLE = {flex: 1, width: '100%', border: 0};

/** Shows the file in the browser's own PDF viewer. */
const PdfView = ({file}: PdfViewProps): React.JSX.Element => (
  <iframe
    title={file.fileName}
    src={`${file.uri}#toolbar=0&view=FitH`}
    style={FRAME_STYLE}
  />
);

export default PdfView;
