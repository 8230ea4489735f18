// The two ways out of a form screen: a question before discarding input, and a finished save.
import { useNavigation } from '@react-navigation/native';

import { showToast } from '../services/toast';
import { t } from '../strings';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

export function useEditorExit(
  hasUnsavedChanges: boolean,
  savedMessage: string = t('common.saved'),
) {
  const navigation = useNavigation();
  const guard = useUnsavedChangesGuard(hasUnsavedChanges);

  function exitAfterSave(): void {
    showToast(savedMessage);
    guard.allowLeaving();
    navigation.goBack();
  }

  return { guard, exitAfterSave };
}
