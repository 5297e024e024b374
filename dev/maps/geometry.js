import {formatSvgPoints} from '../../src/utils/formatSvgPoints';

export const getMidpoint = (start, end) => ({
  x: (start.x + end.x) / 2,
  y: (start.y + end.y) / 2,
});

export const listSegments = points =>
  points.slice(1).map((end, index) => [points[index], end]);

export function getDistanceToSegment(point, [start, end]) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(
    point.x - start.x - fraction * deltaX,
    point.y - start.y - fraction * deltaY,
  );
}

/** Returns path data for a curve that uses the inner `points` as control points. */
export function formatCurvePath(points) {
  const curves = listSegments(points.slice(1)).map(
    ([control, next]) =>
      `Q${formatSvgPoints([control, getMidpoint(control, next)])}`,
  );
  return `M${formatSvgPoints([points[0]])}${curves.join('')}L${formatSvgPoints([points.at(-1)])}`;
}

export const formatLinePath = points => `M${formatSvgPoints(points)}`;

export function formatRectanglePath({left, top, right, bottom}) {
  const corners = [
    {x: left, y: top},
    {x: right, y: top},
    {x: right, y: bottom},
    {x: left, y: bottom},
  ];
  return `${formatLinePath(corners)}Z`;
}
