import { createSerialExecutor } from '@/lib/serialExecutor';

type ModelRecord = { id: string; personId?: string } & Record<string, unknown>;

/** What the server must hold if it applies each idempotency key exactly once. */
export class ServerModel {
  readonly recordsById = new Map<string, ModelRecord>();
  /** Every field value that a write stored, with repeats, and every deleted id. */
  readonly appliedValues: unknown[] = [];
  /** Requests run one at a time, so the model sees them in the server's order. */
  readonly runSerially = createSerialExecutor();

  private readonly appliedKeys = new Set<string>();

  applyWrite(idempotencyKey: string, path: string, body: string): void {
    if (this.appliedKeys.has(idempotencyKey)) {
      return;
    }

    this.appliedKeys.add(idempotencyKey);

    if (body === '') {
      this.deleteRecord(path.split('/').at(-1)!);
    } else {
      const { items, updateMask } = JSON.parse(body);

      items.forEach((item: ModelRecord) => this.putRecord(item, updateMask));
    }
  }

  private putRecord(item: ModelRecord, updateMask = Object.keys(item)): void {
    const record = this.recordsById.get(item.id) ?? item;

    for (const field of updateMask) {
      record[field] = item[field];
      this.appliedValues.push(item[field]);
    }

    this.recordsById.set(item.id, record);
  }

  private deleteRecord(id: string): void {
    // The user can delete one record twice: on each device, or again after a crash.
    if (!this.appliedValues.includes(`deleted ${id}`)) {
      this.appliedValues.push(`deleted ${id}`);
    }

    for (const record of this.recordsById.values()) {
      if (record.id === id || record.personId === id) {
        this.recordsById.delete(record.id);
      }
    }
  }
}
