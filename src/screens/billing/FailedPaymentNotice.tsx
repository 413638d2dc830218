const FailedPaymentNotice = (): null => null;

export default FailedPaymentNotice;
