import { useId, useState } from 'react';
import { View } from 'react-native';
import { layOutMap } from './mapLayout.js';

const LAND_COLOR = '#f3f1ea';
const GRATICULE_COLOR = '#dedacd';
const CITY_COLOR = '#5b5b5b';

function MapDrawing({ center, radiusKm, strokeColor, fillColor, width, height }) {
  const patternId = useId();
  const { radius, graticuleCell, labels } = layOutMap({ center, radiusKm, width, height });
  return (
    <svg
      aria-hidden
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={{ position: 'absolute', font: '11px var(--regular-font)' }}
    >
      <pattern id={patternId} patternUnits="userSpaceOnUse" {...graticuleCell}>
        <rect {...graticuleCell} fill="none" stroke={GRATICULE_COLOR} />
      </pattern>
      <rect x="-50%" y="-50%" width="100%" height="100%" fill={`url(#${patternId})`} />
      <circle r={radius} fill={fillColor} stroke={strokeColor} strokeWidth={2} />
      {labels.map(({ city, x, y }) => (
        <g key={city.id} transform={`translate(${x} ${y})`} fill={CITY_COLOR}>
          <circle r={2} />
          <text
            y={17}
            textAnchor="middle"
            stroke={LAND_COLOR}
            strokeWidth={2.5}
            strokeLinejoin="round"
            paintOrder="stroke"
          >
            {city.name}
          </text>
        </g>
      ))}
      <circle r={6} fill={strokeColor} stroke="white" strokeWidth={2} />
    </svg>
  );
}

export function RadiusMap({ style, accessibilityLabel, ...mapProps }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      style={[{ overflow: 'hidden' }, style, { backgroundColor: LAND_COLOR }]}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {width > 0 && height > 0 && <MapDrawing {...mapProps} width={width} height={height} />}
    </View>
  );
}
