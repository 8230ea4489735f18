// STUB: the SupportInbox screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function SupportInboxScreen(_props: StaffScreenProps<'SupportInbox'>) {
  return null;
}
