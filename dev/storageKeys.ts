export const CLOCK_OFFSET_KEY = 'dev.clockOffset';
export const BILLING_STATE_KEY = 'dev.billingState';
