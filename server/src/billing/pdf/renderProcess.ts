import {renderToBuffer} from '@react-pdf/renderer';
import type {PdfContent} from './content';
import {registerFonts, selectFontFamilies} from './fonts';
import {buildInvoiceDocument} from './invoiceDocument';
import {buildStatementDocument} from './statementDocument';

/** Font fallback is per code point, so a decomposed accent would be drawn apart from its letter. */
const composeAccents = (_key: string, value: unknown): unknown =>
  typeof value === 'string' ? value.normalize('NFC') : value;

const renderContent = (rawContent: PdfContent): Promise<Buffer> => {
  const json = JSON.stringify(rawContent, composeAccents);
  const content: PdfContent = JSON.parse(json);
  const fontFamilies = selectFontFamilies(json);
  return renderToBuffer(
    content.kind === 'invoice'
      ? buildInvoiceDocument(content, fontFamilies)
      : buildStatementDocument(content, fontFamilies),
  );
};

registerFonts();

// A failed render ends the process. The server then fails that request and starts another process.
process.on('message', async (content: PdfContent) => {
  process.send?.(await renderContent(content));
});
