/** A refill is due this many days before the supply runs out. */
export const REFILL_LEAD_DAYS = 7;

/** A pack is to be replaced this many days before it expires. */
export const EXPIRY_LEAD_DAYS = 28;

/**
 * When a change brings two doses closer than this share of their usual gap, just once, the app
 * offers to leave the second out. For a smaller shift, going without would do more harm.
 */
export const CROWDED_SHARE_OF_GAP = 0.5;

/** More tablets, capsules or patches at once than this is more likely a slip, so the app asks. */
export const USUAL_MOST_PIECES = 4;
