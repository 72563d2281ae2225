export const mapColors = {
  sea: '#CFE4F2',
  coast: '#8DB6D2',
  land: '#EDF2E2',
  builtUp: '#E9E5D8',
  townCentre: '#E2DACA',
  border: '#B3A9B8',
  rangeRing: '#9AA7B8',
  label: '#1E293B',
  minorLabel: '#55647A',
  ink: '#0B1E3F',
  pin: '#E8590C',
  paper: '#FFFFFF',
} as const;
