import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

// Characters are drawn on a 200 × 200 canvas, and keep their colours in both themes.
const CENTER_X = 100;

export const INK_COLOR = '#22302A';

/** A pair of shapes at `offsetX` to the left and to the right of the centre line. */
interface PairPosition {
  offsetX: number;
  y: number;
}

export function Stroke({
  d,
  color = INK_COLOR,
  width = 4,
}: {
  d: string;
  color?: string;
  width?: number;
}): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Eyes({ offsetX, y, radius }: PairPosition & { radius: number }): ReactElement[] {
  const highlightRadius = radius * 0.35;
  return [CENTER_X - offsetX, CENTER_X + offsetX].map((x) => (
    <G key={x}>
      <Circle cx={x} cy={y} r={radius} fill={INK_COLOR} />
      <Circle
        cx={x + highlightRadius}
        cy={y - highlightRadius}
        r={highlightRadius}
        fill="#FFFFFF"
      />
    </G>
  ));
}

export function Cheeks({ offsetX, y, color }: PairPosition & { color: string }): ReactElement[] {
  return [CENTER_X - offsetX, CENTER_X + offsetX].map((x) => (
    <Ellipse key={x} cx={x} cy={y} rx={9} ry={6} fill={color} />
  ));
}
