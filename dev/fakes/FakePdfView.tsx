import {Text} from 'react-native';
import type {PdfViewProps} from '../../src/services/pdfView';

const FakePdfView = ({file}: PdfViewProps): React.JSX.Element => (
  <Text>{file.fileName}</Text>
);

export default FakePdfView;
