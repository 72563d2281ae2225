import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { theme } from '../../constants/theme';
import { useCompany, useFeedback, useIsReadOnly } from '../../store/context';

export function LogoRow(): ReactElement {
  const logoPath = useCompany((state) => state.company.logoPath);
  const pickLogo = useCompany((state) => state.pickLogo);
  const updateCompany = useCompany((state) => state.updateCompany);
  const isReadOnly = useIsReadOnly();
  const { showToast } = useFeedback();
  const { isRunning, errorMessage, runTask } = useTask();

  // The file stays until the sweep at the next start, so the removal can be undone.
  const handleRemove = (): void => {
    void updateCompany({ logoPath: null });
    showToast({ message: 'Logo removed', onUndo: () => void updateCompany({ logoPath }) });
  };
  const removeButton = logoPath !== null && !isReadOnly && (
    <IconButton icon="delete-outline" label="Remove logo" onPress={handleRemove} />
  );

  return (
    <ListRow
      icon="add-photo-alternate"
      title={logoPath === null ? 'Add your logo' : 'Change your logo'}
      detail="From your photo library"
      accessory={isRunning ? <ActivityIndicator color={theme.colors.orange} aria-hidden /> : undefined}
      action={removeButton}
      onPress={isReadOnly ? undefined : () => runTask(pickLogo)}
    >
      {errorMessage !== null && (
        <Text variant="caption" color="danger" role="alert">
          The logo was not added. {errorMessage}
        </Text>
      )}
    </ListRow>
  );
}
