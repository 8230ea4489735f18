// A decorative drawing for empty, error and welcome states, in the current palette.

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';
import { BACKDROP_SHAPES, ILLUSTRATION_SHAPES, type Shape } from './illustrationShapes';

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 200 }: IllustrationProps) {
  const { colors } = useAppearance();
  const shapes: Shape[] = [...BACKDROP_SHAPES, ...ILLUSTRATION_SHAPES[name]];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        {shapes.map(({ path, fill, stroke, strokeWidth, dashes, transform }, index) => (
          <Path
            key={index}
            d={path}
            fill={fill ? colors[fill] : 'none'}
            stroke={stroke && colors[stroke]}
            strokeWidth={strokeWidth}
            strokeDasharray={dashes}
            strokeLinecap="round"
            strokeLinejoin="round"
            transform={transform}
          />
        ))}
      </Svg>
    </View>
  );
}
