// Loaded on demand, through `loadReader`.
import '../platform/textDecoder';

export * from '@shiftpay/sheets/read';
