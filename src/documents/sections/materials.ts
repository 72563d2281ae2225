import { groupBy } from '../../domain/collections';
import { formatQuantity } from '../../domain/format';
import { calculateMaterials } from '../../domain/materials/calculateMaterials';
import { groupMaterials, type MaterialSection } from '../../domain/materials/groupMaterials';
import type { MaterialLine } from '../../domain/materials/types';
import { sumBy } from '../../domain/numbers';
import type { Visit } from '../../domain/visit/types';
import { html, type HtmlValue } from '../html';
import { renderSection, renderTable, renderUserText, type Column } from './elements';

interface ScheduleRow extends MaterialLine {
  /** Blank after the first row of a group. */
  groupTitle: string;
}

const scheduleColumns: Column<ScheduleRow>[] = [
  { title: 'Group', widthPercent: 20, renderCell: ({ groupTitle }) => html`<b>${groupTitle}</b>` },
  { title: 'Item', widthPercent: 65, renderCell: ({ description }) => renderUserText(description) },
  {
    title: 'Quantity',
    widthPercent: 15,
    isNumeric: true,
    renderCell: ({ quantityMilli, unit }) => formatQuantity(quantityMilli, unit),
  },
];

/** Identical lines, such as eight cassettes of one size, become one row. */
function listRows({ title, lines }: MaterialSection): ScheduleRow[] {
  const linesByItem = groupBy(lines, ({ unit, description }) => `${unit}:${description}`);
  return [...linesByItem.values()].flatMap((itemLines, index) => {
    const quantityMilli = sumBy(itemLines, (line) => line.quantityMilli);
    return itemLines[0] ? { ...itemLines[0], quantityMilli, groupTitle: index === 0 ? title : '' } : [];
  });
}

export function renderMaterialSchedule(visit: Visit): HtmlValue {
  const lines = calculateMaterials(visit, visit.materialEdits).filter((line) => line.quantityMilli > 0);
  const table = renderTable(scheduleColumns, groupMaterials(lines).flatMap(listRows));
  const note = html`<p class="small caption">
    Capacities and pipe sizes are those of the survey. The quotation lists those of the chosen equipment.
  </p>`;
  return table && html`<div class="new-page">${renderSection('Material schedule', [table, note])}</div>`;
}
