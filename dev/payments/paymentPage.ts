import {randomBytes, randomUUID} from 'node:crypto';
import {billingRoutes} from '@chalkspot/core/billing/contract';
import type {PaymentConfirmation} from '@chalkspot/core/billing/officeSchemas';
import {Webhook} from 'standardwebhooks';

export const generateWebhookSecret = (): string =>
  `whsec_${randomBytes(32).toString('base64')}`;

export const DEV_WEBHOOK_SECRET = generateWebhookSecret();

/** Signs `confirmation` and posts it to the server, as a gym's payment page does. */
export const sendConfirmation = (
  serverUrl: string,
  confirmation: PaymentConfirmation,
  {secret = DEV_WEBHOOK_SECRET, signedAt = new Date()} = {},
): Promise<Response> => {
  const messageId = randomUUID();
  const body = JSON.stringify(confirmation);
  return fetch(serverUrl + billingRoutes.confirmPayment.path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(messageId, signedAt, body),
    },
    body,
  });
};

/** Confirms the top-up that the query of `checkoutUrl` describes. */
export const completeCheckout = (
  serverUrl: string,
  checkoutUrl: string | URL,
  status: PaymentConfirmation['status'],
): Promise<Response> => {
  const {searchParams} = new URL(checkoutUrl);
  return sendConfirmation(serverUrl, {
    status,
    paymentRef: searchParams.get('paymentRef') ?? '',
    amountMinor: Number(searchParams.get('amountMinor')),
    currency: searchParams.get('currency') ?? '',
  });
};
