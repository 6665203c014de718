import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import type { SelectablePlanStatus } from '@/data/plan/planActions';
import { usePlanActions } from '@/data/plan/usePlanActions';
import type { PlanItem } from '@/domain/models';

import { useErrorToast } from './useErrorToast';

/** Changes of one person's plan that report their result in a toast, and never reject. */
interface PlanEditor {
  addCourses: (courseIds: readonly string[]) => Promise<void>;
  removeItem: (item: PlanItem) => Promise<void>;
  setItemStatus: (item: PlanItem, status: SelectablePlanStatus) => Promise<void>;
}

export function usePlanEditor(personId: string): PlanEditor {
  const { t } = useTranslation(['plan', 'common']);
  const actions = usePlanActions();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function setItemStatus(item: PlanItem, status: SelectablePlanStatus): Promise<void> {
    return actions.setItemStatus(item, status).catch(showErrorToast);
  }

  function showAddedToast(count: number): void {
    const message = count > 1 ? t('toast.addedMany', { count }) : t('toast.added');

    showToast({ message });
  }

  function showRemovedToast(item: PlanItem): void {
    const previousStatus = item.status === 'planned' ? 'planned' : 'inProgress';

    showToast({
      message: t('toast.removed'),
      tone: 'neutral',
      action: {
        label: t('common:actions.undo'),
        onPress: () => setItemStatus(item, previousStatus),
      },
    });
  }

  return {
    setItemStatus,
    addCourses: (courseIds) =>
      actions
        .addCourses([personId], courseIds)
        .then((items) => showAddedToast(items.length), showErrorToast),
    removeItem: (item) =>
      actions.setItemStatus(item, 'dropped').then(() => showRemovedToast(item), showErrorToast),
  };
}
