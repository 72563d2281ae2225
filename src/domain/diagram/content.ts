import { calculateSystemCapacity, getUnitCapacity, type UnitCapacities } from '../capacity/unitCapacity';
import { formatKilowatts, formatMetres, formatPipeSize } from '../format';
import { listSurveyPipeRuns, type PipeRun } from '../pipes/pipeRuns';
import { getUnitName, indoorUnitShortLabels } from '../survey/descriptions';
import type { System } from '../survey/types';

export interface RunLabel {
  length: string;
  isMeasured: boolean;
  /** Empty while the capacity that the run feeds is unknown. */
  size: string;
}

export interface Branch {
  title: string;
  details: string[];
  hasRoom: boolean;
  route: RunLabel;
  /** The trunk run from the previous joint, for a VRF unit that has a joint of its own. */
  spacing: RunLabel | null;
}

/** The text of a diagram, before it is positioned. */
export interface DiagramContent {
  capacity: string;
  main: RunLabel | null;
  hasJoints: boolean;
  branches: Branch[];
}

function createRunLabel(run: PipeRun | undefined): RunLabel {
  const lengthMm = run?.lengthMm ?? null;
  return {
    length: lengthMm === null ? 'No length' : formatMetres(lengthMm),
    isMeasured: lengthMm !== null,
    size: run?.size ? formatPipeSize(run.size) : '',
  };
}

export function getDiagramContent(system: System, capacities: UnitCapacities): DiagramContent {
  const runs = listSurveyPipeRuns(system, capacities);
  const main = runs.find((run) => run.kind === 'main');
  const spacings = runs.filter((run) => run.kind === 'spacing');
  const routes = runs.filter((run) => run.kind === 'route');
  const branches = system.indoorUnits.map((unit, index): Branch => {
    const capacity = getUnitCapacity(capacities, unit.id);
    const spacing = spacings[index - 1];
    return {
      title: getUnitName(unit, capacity.rooms),
      details: [
        indoorUnitShortLabels[unit.unitType],
        ...(capacity.requiredW === null ? [] : [formatKilowatts(capacity.requiredW)]),
        ...(unit.condensate === 'pump' ? ['pump'] : []),
      ],
      hasRoom: capacity.rooms.length > 0,
      route: createRunLabel(routes[index]),
      spacing: spacing ? createRunLabel(spacing) : null,
    };
  });
  const { requiredW } = calculateSystemCapacity(system, capacities);
  return {
    capacity: requiredW === null ? '' : formatKilowatts(requiredW),
    main: main ? createRunLabel(main) : null,
    hasJoints: system.type === 'vrf',
    branches,
  };
}

function describeRun(name: string, run: RunLabel | null): string[] {
  return run ? [`${name}: ${[run.length, run.size].filter(Boolean).join(', ')}`] : [];
}

export function describeContent({ capacity, main, branches }: DiagramContent): string {
  const sentences = branches.flatMap((branch) => [
    ...describeRun('To the next joint', branch.spacing),
    ...describeRun([branch.title, ...branch.details].join(', '), branch.route),
  ]);
  return [`Outdoor unit ${capacity}`.trim(), ...describeRun('Main', main), ...sentences].join('. ');
}
