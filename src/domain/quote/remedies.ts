import type { CheckCode } from './types';

export type Remedy =
  | 'link_price'
  | 'type_price'
  | 'not_charged'
  | 'swap_unit'
  | 'edit_route'
  | 'edit_survey'
  | 'open_materials'
  | 'keep_edit'
  | 'reset_edit';

const priceRemedies: Remedy[] = ['link_price', 'type_price', 'not_charged'];
const pipeRemedies: Remedy[] = ['swap_unit', 'edit_route'];
const unitRemedies: Remedy[] = ['swap_unit', 'edit_survey'];

/** The ways to resolve each check, the likeliest first. */
export const remediesByCheck: Record<CheckCode, Remedy[]> = {
  no_matching_unit: ['swap_unit', 'type_price', 'not_charged', 'edit_survey'],
  unpriced_material: priceRemedies,
  missing_labour: priceRemedies,
  zero_price: ['type_price', 'not_charged'],
  unit_without_room: ['edit_survey'],
  survey_incomplete: ['edit_survey'],
  quantity_not_measured: ['edit_survey'],
  too_many_indoor_units: unitRemedies,
  connection_ratio_out_of_range: unitRemedies,
  unit_undersized: unitRemedies,
  pipe_length_exceeded: pipeRemedies,
  total_pipe_length_exceeded: pipeRemedies,
  height_difference_exceeded: pipeRemedies,
  pipe_length_below_minimum: pipeRemedies,
  override_needs_review: ['open_materials'],
  edit_needs_review: ['keep_edit', 'reset_edit'],
};
