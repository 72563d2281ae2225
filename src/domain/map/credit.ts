/** Natural Earth is in the public domain. The GeoNames licence requires this credit. */
export const MAP_CREDIT = 'Coast: Natural Earth. Places: GeoNames (geonames.org), CC BY 4.0.';
