import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../components/hooks/use-services';
import { dismissImportError } from '../../store/candidates-slice';
import { showMessage } from '../../store/session-slice';
import { designImportStrings } from '../../strings/design-import';
import { fitCheckerStrings } from '../../strings/fit-checker';

export function PermissionView({ onChooseDesign }) {
  const dispatch = useDispatch();
  const { picker } = useServices();

  function openSettings() {
    picker
      .openSettings()
      .catch(() =>
        dispatch(showMessage(designImportStrings.couldNotOpenSettings)),
      );
  }

  return (
    <EmptyState
      icon="image-lock-outline"
      title={designImportStrings.permissionTitle}
      message={designImportStrings.permissionMessage}
    >
      <Button
        label={designImportStrings.openSettings}
        icon="cog-outline"
        onPress={openSettings}
      />
      <Button
        variant="secondary"
        label={fitCheckerStrings.chooseDesign}
        onPress={onChooseDesign}
      />
      <Button
        variant="link"
        label={designImportStrings.notNow}
        onPress={() => dispatch(dismissImportError())}
      />
    </EmptyState>
  );
}
