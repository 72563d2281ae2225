import { MAP_CREDIT } from '../../domain/map/credit';
import type { SiteLocation } from '../../domain/visit/types';
import { html, type Html } from '../html';
import { renderImage, renderSection } from './elements';

/** Without `mapUri`, the coordinates stand alone. */
export function renderLocation(location: SiteLocation, mapUri: string | null): Html {
  const latitude = location.latitude.toFixed(5);
  const longitude = location.longitude.toFixed(5);
  const streetMapUrl = `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}&zoom=17`;
  const accuracy = location.accuracyM !== null && ` (to within ${Math.ceil(location.accuracyM)} m)`;
  const coordinates = html`<div class="label">Coordinates</div>
    <p><b>${latitude}, ${longitude}</b>${accuracy}</p>
    <p><a href="${streetMapUrl}">Open the site on a street map</a></p>`;
  return renderSection(
    'Location',
    mapUri
      ? html`<div class="map row">
          ${renderImage(mapUri, 'Area map')}
          <div>
            ${coordinates}
            <p class="small">This is an area map, and shows no streets. ${MAP_CREDIT}</p>
          </div>
        </div>`
      : html`<div class="unbroken panel">${coordinates}</div>`,
  );
}
