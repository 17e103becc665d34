export interface CircleGeometry {
  center: number;
  radius: number;
}

/** Returns the point at `fraction` of a clockwise revolution from the top of the circle. */
export function getCirclePoint({ center, radius }: CircleGeometry, fraction: number) {
  const angle = fraction * 2 * Math.PI;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

/** Returns the SVG path of the clockwise arc between two fractions of a revolution. */
export function getArcPath(
  circle: CircleGeometry,
  startFraction: number,
  endFraction: number,
): string {
  const start = getCirclePoint(circle, startFraction);
  const end = getCirclePoint(circle, endFraction);
  const largeArcFlag = endFraction - startFraction > 0.5 ? 1 : 0;
  return [
    'M',
    start.x,
    start.y,
    'A',
    circle.radius,
    circle.radius,
    0,
    largeArcFlag,
    1,
    end.x,
    end.y,
  ].join(' ');
}
