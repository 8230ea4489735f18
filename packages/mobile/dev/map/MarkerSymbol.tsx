// The drawing of each kind of map marker.
import Bus from 'lucide-react-native/icons/bus-front';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import type { MapMarker } from '../../src/services/device';
import { type Colors, PALETTES } from '../../src/theme';

interface DiscProps {
  diameter: number;
  fill: string;
  ring: string;
  haloWidth?: number;
  children?: ReactNode;
}

function Disc({ diameter, fill, ring, haloWidth = 0, children }: DiscProps) {
  const halo = `color-mix(in srgb, ${fill} 20%, transparent)`;
  return (
    <div
      className="map-disc"
      style={{
        width: diameter,
        height: diameter,
        background: fill,
        color: ring,
        boxShadow: `0 0 0 3px ${ring}, 0 0 0 ${3 + haloWidth}px ${halo}`,
      }}
    >
      {children}
    </div>
  );
}

export function MarkerSymbol({ marker, colors }: { marker: MapMarker; colors: Colors }) {
  switch (marker.kind) {
    case 'vehicle': {
      const { warning, textSecondary } = PALETTES.light;
      const fills = { normal: colors.accentFill, late: warning, stale: textSecondary };
      return (
        <Disc
          diameter={35}
          fill={fills[marker.tone ?? 'normal']}
          ring={colors.onFill}
          haloWidth={9}
        >
          <Bus size={19} color={colors.onFill} />
        </Disc>
      );
    }
    case 'pickup':
      return <Disc diameter={18} fill={colors.text} ring={colors.page} />;
    case 'destination':
      return (
        <Disc diameter={28} fill={colors.text} ring={colors.page}>
          <Flag size={15} color={colors.page} />
        </Disc>
      );
    case 'stop': {
      const fills = { pending: colors.text, next: colors.accent, done: colors.success };
      return (
        <Disc diameter={22} fill={fills[marker.state ?? 'pending']} ring={colors.page}>
          {marker.state === 'done' ? <Check size={14} color={colors.page} /> : marker.number}
        </Disc>
      );
    }
    case 'emergency':
      return (
        <Disc diameter={35} fill={colors.dangerFill} ring={colors.onFill} haloWidth={9}>
          <Siren size={19} color={colors.onFill} />
        </Disc>
      );
    case 'ownLocation':
      return <Disc diameter={13} fill={colors.accentFill} ring={colors.onFill} haloWidth={8} />;
  }
}
