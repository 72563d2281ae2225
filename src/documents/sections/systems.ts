import {
  calculateSystemCapacity,
  calculateUnitCapacities,
  getUnitCapacity,
  type UnitCapacities,
} from '../../domain/capacity/unitCapacity';
import { layoutDiagram } from '../../domain/diagram/layoutDiagram';
import { formatMetres, formatPipeSize } from '../../domain/format';
import { describeUnit } from '../../domain/materials/calculateMaterials';
import { selectPipeSize } from '../../domain/pipes/pipeSizes';
import { getSystemName, getUnitName } from '../../domain/survey/descriptions';
import type { IndoorUnit, Survey, System } from '../../domain/survey/types';
import { html, type Html, type HtmlValue } from '../html';
import type { Palette } from '../palette';
import { renderDiagram } from './diagram';
import {
  renderFacts,
  renderParagraphs,
  renderSection,
  renderTable,
  renderUserText,
  type Column,
} from './elements';
import { formatCapacity, formatLength, MISSING_VALUE } from './measurements';

const DIAGRAM_WIDTH = 560;

interface UnitRow extends IndoorUnit {
  name: string;
  requiredW: number | null;
}

function formatHeightDifference({ heightDifferenceMm }: IndoorUnit): string {
  if (heightDifferenceMm === null) return MISSING_VALUE;
  if (heightDifferenceMm === 0) return 'Level';
  return `${formatMetres(Math.abs(heightDifferenceMm))} ${heightDifferenceMm > 0 ? 'above' : 'below'}`;
}

function createNameColumn(title: string): Column<UnitRow> {
  return { title, widthPercent: 27, renderCell: ({ name }) => renderUserText(name) };
}

const routeColumns: Column<UnitRow>[] = [
  {
    ...createNameColumn('Routes'),
    renderCell: ({ name, unitType, requiredW }) => [
      renderUserText(name),
      html`<div class="small">${describeUnit(unitType, requiredW)}</div>`,
    ],
  },
  {
    title: 'Liquid + gas',
    widthPercent: 15,
    renderCell: ({ requiredW }) =>
      requiredW === null ? MISSING_VALUE : formatPipeSize(selectPipeSize(requiredW)),
  },
  { title: 'Route', widthPercent: 10, renderCell: (unit) => formatLength(unit.routeLengthMm) },
  { title: 'Height', widthPercent: 14, renderCell: formatHeightDifference },
  { title: 'Trunking', widthPercent: 12, renderCell: (unit) => formatLength(unit.trunkingMm) },
  {
    title: 'Drainage',
    widthPercent: 12,
    renderCell: (unit) => (unit.condensate === 'pump' ? 'Pump' : 'Gravity'),
  },
  { title: 'Drain', widthPercent: 10, isNumeric: true, renderCell: (unit) => formatLength(unit.drainMm) },
];

const ductColumns: Column<UnitRow>[] = [
  createNameColumn('Ductwork'),
  { title: 'Duct length', widthPercent: 25, renderCell: (unit) => formatLength(unit.ductLengthMm) },
  { title: 'Vents', widthPercent: 26, renderCell: (unit) => unit.ventCount ?? MISSING_VALUE },
  { title: 'Plenums', widthPercent: 22, renderCell: (unit) => unit.plenumCount ?? MISSING_VALUE },
];

const accessColumns: Column<UnitRow>[] = [
  createNameColumn('Access'),
  { title: 'Restriction', widthPercent: 73, renderCell: (unit) => renderUserText(unit.accessNote) },
];

function renderElectrics({ electrics }: System): Html {
  const facts = renderFacts([
    ['Electrical supply', renderUserText(electrics.supply || MISSING_VALUE)],
    ['Cable run', formatLength(electrics.cableMm)],
    ['Isolator', electrics.hasIsolator ? 'Yes' : 'No'],
  ]);
  return html`<div class="unbroken panel">${facts}${renderParagraphs([electrics.notes])}</div>`;
}

function renderSystem(system: System, capacities: UnitCapacities, palette: Palette): HtmlValue {
  const units = system.indoorUnits.map((unit): UnitRow => {
    const capacity = getUnitCapacity(capacities, unit.id);
    return { ...unit, name: getUnitName(unit, capacity.rooms), requiredW: capacity.requiredW };
  });
  const ductedUnits = units.filter((unit) => unit.unitType === 'ducted');
  const restrictedUnits = units.filter((unit) => unit.accessNote.trim());
  const facts = renderFacts([
    ['Outdoor unit position', renderUserText(system.outdoorPosition || MISSING_VALUE)],
    ['Indoor units', units.length],
    ['Required capacity', formatCapacity(calculateSystemCapacity(system, capacities).requiredW)],
  ]);
  return [
    html`<div class="unbroken panel lead-in">${facts}</div>`,
    renderDiagram(layoutDiagram(system, capacities, DIAGRAM_WIDTH), palette),
    renderTable(routeColumns, units),
    renderTable(ductColumns, ductedUnits),
    renderTable(accessColumns, restrictedUnits),
    renderElectrics(system),
  ];
}

export function renderSystems(survey: Survey, palette: Palette): HtmlValue {
  const capacities = calculateUnitCapacities(survey);
  return survey.systems.map((system) =>
    renderSection(
      `System: ${getSystemName(system, survey.systems)}`,
      renderSystem(system, capacities, palette),
    ),
  );
}
