import type { RecordReader } from '@/data/records/recordReader';
import type { RecordWriter } from '@/data/records/recordWriter';
import type { PlanItem, PlanItemStatus } from '@/domain/models';
import { buildAddedPlanItems, movePlanItem } from '@/domain/planItems';

/** `done` is absent because only a credit entry completes an item. */
export type SelectablePlanStatus = Exclude<PlanItemStatus, 'done'>;

/** Each function resolves once its write is stored, and rejects if the device cannot store it. */
export interface PlanActions {
  /** Skips a course that a person has planned or completed. Resolves with the added items. */
  addCourses: (personIds: readonly string[], courseIds: readonly string[]) => Promise<PlanItem[]>;
  setItemStatus: (item: PlanItem, status: SelectablePlanStatus) => Promise<void>;
  /** `items` is the list as the screen shows it. */
  moveItem: (items: readonly PlanItem[], fromIndex: number, toIndex: number) => Promise<void>;
}

export function createPlanActions(reader: RecordReader, writer: RecordWriter): PlanActions {
  return {
    addCourses: async (personIds, courseIds) => {
      const planItems = reader.getCollection('plan').records;
      const courseEntries = reader
        .getCollection('credits')
        .records.filter(({ courseId }) => courseId && courseIds.includes(courseId));

      const addedItems = personIds.flatMap((personId) =>
        buildAddedPlanItems(
          personId,
          courseIds,
          planItems.filter((item) => item.personId === personId),
          courseEntries.filter((entry) => entry.personId === personId),
        ),
      );

      await writer.createRecords('plan', addedItems);

      return addedItems;
    },

    setItemStatus: (item, status) =>
      writer.updateRecords('plan', [{ ...item, status }], ['status']),

    moveItem: (items, fromIndex, toIndex) =>
      writer.updateRecords('plan', movePlanItem(items, fromIndex, toIndex), ['position']),
  };
}
