/** A share of doses taken below this stands out in a review. It is the usual bound in adherence studies. */
export const LOW_ADHERENCE_PERCENT = 80;
