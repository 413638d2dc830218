import Billing from '../screens/billing/Billing';
import InvoiceDetail from '../screens/billing/InvoiceDetail';
import Statement from '../screens/billing/Statement';
import PdfViewer from '../screens/documents/PdfViewer';
import {Stack} from './stack';

/** In each tab's stack, and in a lapsed member's stack. */
export const billingScreens = (
  <>
    <Stack.Screen name="Billing" component={Billing} />
    <Stack.Screen name="Invoice" component={InvoiceDetail} />
    <Stack.Screen name="Statement" component={Statement} />
  </>
);

/** In the root stack, for active and lapsed members. */
export const fileScreens = (
  <Stack.Screen name="PdfViewer" component={PdfViewer} />
);
