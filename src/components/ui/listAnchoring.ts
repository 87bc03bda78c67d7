/** FlashList would keep the rows in view still, and so hide one that arrives at the top. */
export const NO_ANCHORING = { disabled: true };
