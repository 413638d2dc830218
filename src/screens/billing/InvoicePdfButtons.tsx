import {billingRoutes} from '@chalkspot/core/billing/contract';
import {buildInvoiceFileName} from '@chalkspot/core/billing/fileNames';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useShareFile} from '../../queries/files';
import {useOpenPdf} from '../documents/useOpenPdf';

const InvoicePdfButtons = ({
  invoice,
}: {
  invoice: Invoice;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const openPdf = useOpenPdf(
    billingRoutes.downloadInvoicePdf,
    invoice.number ?? invoice.description,
  );
  const sharePdf = useShareFile(billingRoutes.downloadInvoicePdf);
  const download = {
    input: {params: {id: invoice.id}},
    fileName: buildInvoiceFileName(invoice),
  };
  return (
    <>
      <Button
        variant={invoice.status === 'paid' ? 'primary' : 'secondary'}
        icon="file-pdf-box"
        label={t('billing.downloadPdf')}
        onPress={() => openPdf.mutateAsync(download)}
      />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('documents.share')}
        onPress={() => sharePdf.mutateAsync(download)}
      />
    </>
  );
};

export default InvoicePdfButtons;
