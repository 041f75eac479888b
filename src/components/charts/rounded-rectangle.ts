interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** SVG path data for `rectangle`. As in `<rect>`, each corner radius is at most half of its side. */
export function createRoundedRectanglePath({ left, top, width, height }: Rectangle, radius: number): string {
  const radiusX = Math.min(radius, width / 2);
  const radiusY = Math.min(radius, height / 2);
  const right = left + width;
  const bottom = top + height;
  const formatPoint = (x: number, y: number) => `${x.toFixed(2)} ${y.toFixed(2)}`;
  const arc = `A${formatPoint(radiusX, radiusY)} 0 0 1`;
  return [
    `M${formatPoint(left, top + radiusY)}`,
    `${arc} ${formatPoint(left + radiusX, top)}`,
    `L${formatPoint(right - radiusX, top)}`,
    `${arc} ${formatPoint(right, top + radiusY)}`,
    `L${formatPoint(right, bottom - radiusY)}`,
    `${arc} ${formatPoint(right - radiusX, bottom)}`,
    `L${formatPoint(left + radiusX, bottom)}`,
    `${arc} ${formatPoint(left, bottom - radiusY)}Z`,
  ].join('');
}
