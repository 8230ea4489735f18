// STUB: the StaffAccounts screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function StaffAccountsScreen(_props: StaffScreenProps<'StaffAccounts'>) {
  return null;
}
