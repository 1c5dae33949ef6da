import {
  KM_PER_DEGREE,
  findCitiesNear,
  getKmPerLongitudeDegree,
  projectPoint,
} from './findCitiesNear.js';

const RADIUS_TO_SHORT_EDGE = 0.42;
// Sets the scale of a map without a search radius.
const DEFAULT_EXTENT_KM = 25;
const GRATICULE_STEPS_DEGREES = [0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10];
const MAX_GRATICULE_SPACING = 72;
const MAX_CANDIDATES = 400;
const MAX_LABELS = 14;
const LABEL_HEIGHT = 26;
const LABEL_PADDING = 12;
const CHARACTER_WIDTH = 6.2;
const CENTER_MARKER_BOX = { x: 0, y: -6, width: 20 };

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT
  );
}

/** Labels the city at `center`, then the largest visible ones, skipping any that would overlap. */
function layOutLabels({ center, width, height, pixelsPerKm }) {
  const visibleKm = Math.hypot(width, height) / 2 / pixelsPerKm;
  const centerCities = findCitiesNear(center, 1 / pixelsPerKm, 1);
  const labels = [];
  for (const city of [...centerCities, ...findCitiesNear(center, visibleKm, MAX_CANDIDATES)]) {
    const { eastKm, northKm } = projectPoint(center, city);
    const label = {
      city,
      x: eastKm * pixelsPerKm,
      y: -northKm * pixelsPerKm,
      width: city.name.length * CHARACTER_WIDTH + LABEL_PADDING,
    };
    const isInside =
      Math.abs(label.x) < (width - label.width) / 2 &&
      Math.abs(label.y) < height / 2 - LABEL_HEIGHT;
    const obstacles = centerCities.includes(city) ? labels : [CENTER_MARKER_BOX, ...labels];
    if (isInside && !obstacles.some(obstacle => isOverlapping(label, obstacle))) {
      labels.push(label);
    }
  }
  return labels.slice(0, MAX_LABELS);
}

/** Computes the geometry of a `width` x `height` map, in pixels relative to `center`. */
export function layOutMap({ center, radiusKm, width, height }) {
  const extent = Math.min(width, height) * RADIUS_TO_SHORT_EDGE;
  const pixelsPerKm = extent / (radiusKm || DEFAULT_EXTENT_KM);
  const stepDegrees =
    GRATICULE_STEPS_DEGREES.findLast(
      step => step * KM_PER_DEGREE * pixelsPerKm <= MAX_GRATICULE_SPACING,
    ) ?? GRATICULE_STEPS_DEGREES[0];
  return {
    radius: radiusKm ? extent : 0,
    graticuleCell: {
      width: stepDegrees * getKmPerLongitudeDegree(center.lat) * pixelsPerKm,
      height: stepDegrees * KM_PER_DEGREE * pixelsPerKm,
    },
    labels: layOutLabels({ center, width, height, pixelsPerKm }),
  };
}
