// STUB: ArrivalBanner.
export function ArrivalBanner() {
  return null;
}
