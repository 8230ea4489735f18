// Phone numbers of the demo accounts, by role and rider state.

export const PERSONAS = {
  staff: '+9647700000001',
  driver: '+9647700000002',
  newRider: '+9647700000010',
  submittedRider: '+9647700000011',
  underReviewRider: '+9647700000012',
  awaitingPaymentRider: '+9647700000013',
  activeRider: '+9647700000014',
  startsLaterRider: '+9647700000015',
  renewalDueRider: '+9647700000016',
  expiredRider: '+9647700000017',
  rejectedRider: '+9647700000018',
  nightShiftRider: '+9647700000019',
} as const;

/** A persona's name, or the E.164 number of any other account. */
export type Login = keyof typeof PERSONAS | `+${string}`;

export function getPhoneNumber(login: Login): string {
  return login in PERSONAS ? PERSONAS[login as keyof typeof PERSONAS] : login;
}
