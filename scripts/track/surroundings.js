function createSlug(text) {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    .join('-');
}

export function buildRoads({ features }) {
  return features.map(({ properties, geometry }) => ({
    name: properties.name.replace(/ \(ways? [\d, ]+\)$/, ''),
    kind: properties.kind,
    points: geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
  }));
}

export function buildPlaces(places) {
  return places.map(place => ({
    id: createSlug(`${place.kind} ${place.name}`),
    ...place,
  }));
}
