import type {LocalFile} from './files';

/** The props of a component that fills its parent with the pages of a downloaded PDF. */
export interface PdfViewProps {
  file: LocalFile;
  onError(): void;
}
