// STUB: the RequestReview screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function RequestReviewScreen(_props: StaffScreenProps<'RequestReview'>) {
  return null;
}
