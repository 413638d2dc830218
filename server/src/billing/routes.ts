import {
  billingOfficeRoutes,
  billingRoutes,
} from '@chalkspot/core/billing/contract';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/connection';
import type {Router} from '../http/router';
import {confirmPayment} from './confirmations';
import {payInvoice} from './invoicePayments';
import {getBillingSummary, getInvoice, listInvoices} from './invoices';
import {saveOfficeInvoice} from './officeInvoices';
import {getMemberWallet, saveOfficeWalletTxn} from './officeWallets';
import {disablePaymentPage, savePaymentPage} from './paymentPages';
import {createPdfRenderer} from './pdf/renderer';
import {buildStatementPdf, getInvoicePdf, saveInvoicePdf} from './pdfFiles';
import {buildStatementCsv} from './statementCsv';
import {getStatementSummary} from './statements';
import {abandonTopUp, createTopUp} from './topUps';
import {getWallet, listWalletTxns} from './wallets';

const registerHistoryRoutes = (router: Router, db: Queryable): void => {
  const renderer = createPdfRenderer();
  router.addRoute(billingRoutes.getSummary, ({caller}) =>
    getBillingSummary(db, caller.memberId),
  );
  router.addRoute(billingRoutes.listInvoices, ({caller, query}) =>
    listInvoices(db, caller.memberId, query),
  );
  router.addRoute(billingRoutes.getInvoice, ({caller, params}) =>
    getInvoice(db, caller.memberId, params.id),
  );
  router.addRoute(billingRoutes.downloadInvoicePdf, ({caller, params}) =>
    getInvoicePdf(db, renderer, caller, params.id),
  );
  router.addRoute(billingRoutes.getStatement, ({caller, query}) =>
    getStatementSummary(db, caller.memberId, query),
  );
  router.addRoute(billingRoutes.downloadStatementPdf, ({caller, query}) =>
    buildStatementPdf(db, renderer, caller, query),
  );
  router.addRoute(billingRoutes.downloadStatementCsv, ({caller, query}) =>
    buildStatementCsv(db, caller.memberId, query),
  );
};

const registerWalletRoutes = (router: Router, db: Queryable): void => {
  router.addRoute(billingRoutes.getWallet, ({caller}) =>
    getWallet(db, caller, caller.memberId),
  );
  router.addRoute(billingRoutes.listWalletTxns, ({caller, query}) =>
    listWalletTxns(db, {memberId: caller.memberId}, query.cursor),
  );
  router.addRoute(billingRoutes.payInvoice, ({caller, params, query}) =>
    payInvoice(db, caller, params.id, query.expectedAmountMinor),
  );
  router.addRoute(billingRoutes.createTopUp, ({caller, body}) =>
    createTopUp(db, caller, body.amountMinor, body.returnToInvoiceId),
  );
  router.addRoute(billingRoutes.abandonTopUp, ({caller, params}) =>
    abandonTopUp(db, caller.memberId, params.paymentRef),
  );
  router.addRoute(billingRoutes.confirmPayment, ({body, request, now}) =>
    confirmPayment(db, body, request, now),
  );
};

const registerOfficeRoutes = (router: Router, db: Queryable): void => {
  const routes = billingOfficeRoutes;
  router.addRoute(routes.putPaymentPage, ({caller, body}) =>
    savePaymentPage(db, caller.gymId, body),
  );
  router.addRoute(routes.deletePaymentPage, ({caller}) =>
    disablePaymentPage(db, caller.gymId),
  );
  router.addRoute(routes.putInvoice, ({caller, params, body}) =>
    saveOfficeInvoice(db, caller, params.id, body),
  );
  router.addRoute(routes.putInvoicePdf, ({caller, params, upload}) =>
    saveInvoicePdf(db, caller.gymId, params.id, upload),
  );
  router.addRoute(routes.getMemberWallet, ({caller, params}) =>
    getMemberWallet(db, caller, params.id),
  );
  router.addRoute(routes.putWalletTxn, ({caller, params, body}) =>
    saveOfficeWalletTxn(db, caller, params.id, body),
  );
  router.addRoute(routes.listWalletTxns, ({caller, query}) =>
    listWalletTxns(db, {gymId: caller.gymId}, query.cursor),
  );
};

export const registerBillingRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  registerHistoryRoutes(router, db);
  registerWalletRoutes(router, db);
  registerOfficeRoutes(router, db);
};
