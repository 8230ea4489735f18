// STUB: the Announcement screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function AnnouncementScreen(_props: StaffScreenProps<'Announcement'>) {
  return null;
}
