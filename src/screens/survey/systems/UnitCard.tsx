import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { theme } from '../../../constants/theme';
import { describeUnit, getUnitName } from '../../../domain/survey/descriptions';
import { findById } from '../../../domain/collections';
import { useIsReadOnly } from '../../../store/context';
import { useSystem } from './editedSystem';
import { UnitForm } from './UnitForm';
import { UnitMenuSheet } from './UnitMenuSheet';

interface UnitCardProps {
  unitId: string;
  /** The position in the system from 1, or `null` for its only unit, which cannot collapse or be removed. */
  unitNumber: number | null;
  isExpanded: boolean;
  focusesRoute: boolean;
  onToggle: () => void;
}

export function UnitCard({
  unitId,
  unitNumber,
  isExpanded,
  focusesRoute,
  onToggle,
}: UnitCardProps): ReactElement | null {
  const unit = useSystem(({ system }) => findById(system.indoorUnits, unitId));
  const rooms = useSystem(({ visit }) => visit.rooms);
  const requiredW = useSystem(({ capacities }) => capacities.get(unitId)?.requiredW ?? null);
  const isReadOnly = useIsReadOnly();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!unit) return null;

  if (unitNumber === null) {
    return (
      <View style={styles.onlyUnit}>
        <UnitForm unit={unit} focusesRoute={focusesRoute} />
      </View>
    );
  }

  const name = getUnitName(unit, rooms);
  return (
    <View role="group" aria-label={`Unit ${unitNumber}`}>
      <View style={styles.header}>
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
        >
          <ListRow
            title={`${unitNumber}. ${name}`}
            detail={isExpanded ? undefined : describeUnit(unit, requiredW)}
            accessory={
              <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color={theme.colors.secondaryText} />
            }
          >
            {!isExpanded && unit.roomIds.length === 0 && (
              <Pill tone="amber" icon="warning" label="Needs a room" />
            )}
          </ListRow>
        </Pressable>
        {!isReadOnly && (
          <IconButton
            icon="more-vert"
            label={`Options for unit ${unitNumber}`}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      {isExpanded && <UnitForm unit={unit} focusesRoute={focusesRoute} />}
      {isMenuOpen && <UnitMenuSheet unitId={unitId} name={name} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  onlyUnit: { paddingTop: theme.spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  toggle: { flex: 1 },
  pressed: { backgroundColor: theme.colors.pressed },
});
