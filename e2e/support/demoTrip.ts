// Drives today's trip of the first demo line through the API, as its driver.
import { PERSONAS } from './personas';
import type { ApiClient, Server } from './server';

interface DemoPickup {
  riderId: string;
  phone: string;
  lat: number;
  lng: number;
}

type PickupKind = 'near' | 'arrived' | 'boarded' | 'no_show' | 'dropped_off';

export class DemoTrip {
  /** The pickup of the persona `activeRider`. */
  readonly activeRiderPickup: DemoPickup;

  private constructor(
    private readonly server: Server,
    private readonly driver: ApiClient,
    readonly id: number,
    /** In driving order. */
    readonly pickups: DemoPickup[],
  ) {
    this.activeRiderPickup = pickups.find(({ phone }) => phone === PERSONAS.activeRider)!;
  }

  static async load(server: Server, direction: 'to_dest' | 'home' = 'to_dest'): Promise<DemoTrip> {
    const { tripId, pickups } = await server.get<{ tripId: number; pickups: DemoPickup[] }>(
      `/dev/simulator/trip?direction=${direction}`,
    );
    return new DemoTrip(server, await server.signIn('driver'), tripId, pickups);
  }

  async start(): Promise<void> {
    await this.driver.post(`/driver/trips/${this.id}/start`);
  }

  async end(): Promise<void> {
    await this.driver.post(`/driver/trips/${this.id}/end`);
  }

  async markPickup(kind: PickupKind, { riderId } = this.activeRiderPickup): Promise<void> {
    await this.driver.post(`/driver/trips/${this.id}/pickups/${riderId}`, { kind });
  }

  /** Bypasses the position filter, so the vehicle may jump. */
  async moveVehicle({ lat, lng }: { lat: number; lng: number }): Promise<void> {
    await this.server.post('/dev/simulator/position', { tripId: this.id, lat, lng });
  }
}
