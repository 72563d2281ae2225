import type { ChoiceOption } from '../../../components/ChipGroup';
import type { IconName } from '../../../components/Icon';
import { type RoomType, roomTypes } from '../../../domain/survey/types';

export const roomTypeIcons: Record<RoomType, IconName> = {
  bedroom: 'bed',
  living: 'weekend',
  office: 'work-outline',
  kitchen: 'kitchen',
  conservatory: 'wb-sunny',
  server: 'dns',
};

const shortLabels: Record<RoomType, string> = {
  bedroom: 'Bedroom',
  living: 'Living',
  office: 'Office',
  kitchen: 'Kitchen',
  conservatory: 'Conservatory',
  server: 'Server',
};

export const roomTypeOptions: ChoiceOption<RoomType>[] = roomTypes.map((value) => ({
  value,
  label: shortLabels[value],
  icon: roomTypeIcons[value],
}));
