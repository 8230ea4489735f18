// What a line lacks in order to run.
import type { StaffLine } from '../api';

export function findMissingAssignment({
  driver,
  vehicle,
}: StaffLine): 'needsDriver' | 'needsVehicle' | null {
  if (!driver.isActive || !driver.isVerified) {
    return 'needsDriver';
  }
  return vehicle.isActive ? null : 'needsVehicle';
}
