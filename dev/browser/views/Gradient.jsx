import { View } from 'react-native';

const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

// An SVG background, because a CSS gradient takes an angle instead of start and end points.
export function Gradient({ colors, locations, start = TOP, end = BOTTOM, style, ...viewProps }) {
  const stops = colors.map((color, index) => {
    const offset = locations?.[index] ?? index / (colors.length - 1);
    return `<stop offset="${offset}" stop-color="${color}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg">
    <linearGradient id="fill" gradientUnits="userSpaceOnUse"
      x1="${start.x * 100}%" y1="${start.y * 100}%" x2="${end.x * 100}%" y2="${end.y * 100}%">
      ${stops.join('')}
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>
  </svg>`;
  const backgroundImage = `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
  return <View {...viewProps} style={[style, { backgroundImage }]} />;
}
