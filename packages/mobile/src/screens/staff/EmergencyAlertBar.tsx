// STUB: EmergencyAlertBar.
export function EmergencyAlertBar() {
  return null;
}
