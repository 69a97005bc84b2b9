import { formatNumber } from './numbers';

// The file holds numbers only, so a spreadsheet finds no formula in it.
export const csvWriter = {
  mimeType: 'text/csv',
  formatHeader: () => 't,lat,lon,speedKmh,accuracyM,headingDeg\n',
  formatFix({ t, lat, lon, speedKmh, accuracyM, headingDeg }) {
    const measurements = [speedKmh, accuracyM, headingDeg].map(value =>
      value === null ? '' : formatNumber(value, 2),
    );
    return `${t},${lat.toFixed(8)},${lon.toFixed(8)},${measurements.join(',')}\n`;
  },
  footer: '',
};
