export { CashButton } from './CashButton';
export { useCashPaymentSheet } from './useCashPaymentSheet';
