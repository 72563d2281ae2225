import { calculateRoomCapacity, type RoomCapacity } from '../../domain/capacity/roomCapacity';
import { formatDecimal } from '../../domain/format';
import { roomTypeLabels } from '../../domain/labels';
import type { Room } from '../../domain/survey/types';
import { html, type HtmlValue } from '../html';
import { renderSection, renderTable, renderUserText, type Column } from './elements';
import { formatCapacity, MISSING_VALUE } from './measurements';

function formatDimensions({ lengthMm, widthMm, heightMm }: Room): string {
  if (lengthMm === null || widthMm === null || heightMm === null) return 'Not measured';
  return `${[lengthMm, widthMm, heightMm].map((sideMm) => formatDecimal(sideMm, 3)).join(' × ')} m`;
}

const roomColumns: Column<Room & RoomCapacity>[] = [
  { title: 'Room', widthPercent: 27, renderCell: ({ name }) => html`<b>${renderUserText(name)}</b>` },
  { title: 'Type', widthPercent: 15, renderCell: ({ type }) => roomTypeLabels[type] },
  { title: 'L × W × H', widthPercent: 21, renderCell: formatDimensions },
  {
    title: 'Volume',
    widthPercent: 13,
    isNumeric: true,
    renderCell: ({ volumeDeciM3 }) =>
      volumeDeciM3 === null ? MISSING_VALUE : `${formatDecimal(volumeDeciM3, 1, 1)} m³`,
  },
  { title: 'Load', widthPercent: 12, isNumeric: true, renderCell: ({ loadW }) => formatCapacity(loadW) },
  {
    title: 'Capacity',
    widthPercent: 12,
    isNumeric: true,
    renderCell: ({ effectiveW }) => html`<b>${formatCapacity(effectiveW)}</b>`,
  },
];

export function renderRooms(rooms: readonly Room[]): HtmlValue {
  const rows = rooms.map((room) => ({ ...room, ...calculateRoomCapacity(room) }));
  return (
    rows.length > 0 &&
    renderSection('Rooms', [
      renderTable(roomColumns, rows),
      html`<p class="small caption">Cooling loads are estimated from each room’s volume and use.</p>`,
    ])
  );
}
