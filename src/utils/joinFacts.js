/** Joins the present `facts` into one support line. */
export function joinFacts(...facts) {
  return facts.filter(Boolean).join(' · ');
}
