// The phone's bezel and system bars around the frame that runs the app.
import { SystemBanner } from './SystemBanner';

/** A new `launchCount` restarts the app. */
export function PhoneFrame({ launchCount }: { launchCount: number }) {
  return (
    <div className="phone">
      <iframe key={launchCount} title="Maqadi" src={location.pathname} />
      <div className="camera-cutout" />
      <div className="home-bar" />
      <SystemBanner />
    </div>
  );
}
