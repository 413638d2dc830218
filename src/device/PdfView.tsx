import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../services/pdfView';

const PdfView = ({file, onError}: PdfViewProps): React.JSX.Element => (
  <Pdf
    source={{uri: file.uri}}
    // The library's default turns certificate checks off.
    trustAllCerts={false}
    onError={onError}
    style={styles.pdf}
  />
);

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});

export default PdfView;
