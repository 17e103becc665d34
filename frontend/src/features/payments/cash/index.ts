export { CashPaymentSheet } from './CashPaymentSheet';
