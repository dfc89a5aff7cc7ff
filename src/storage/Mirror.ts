import { observable, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { RxCollection, RxDocument, RxQuery } from 'rxdb/plugins/core';

/** A read-only MobX copy of an RxDB query, and the one way to write to its collection. */
export class Mirror<T> {
  private readonly copy = observable.box<readonly T[]>([], { deep: false });
  // A query that races a write waits on a timer, which Android freezes in the background.
  private readonly inTurn = pLimit(1);

  private constructor(private readonly query: RxQuery<T, RxDocument<T>[]>) {}

  static async of<T>(query: RxQuery<T, RxDocument<T>[]>): Promise<Mirror<T>> {
    const mirror = new Mirror(query);
    await mirror.refresh();
    return mirror;
  }

  get documents(): readonly T[] {
    return this.copy.get();
  }

  /** Changes run in the order asked, and each sees in `documents` what the last one left. */
  write(change: (collection: RxCollection<T>) => Promise<unknown>): Promise<void> {
    return this.inTurn(async () => {
      try {
        await change(this.query.collection);
      } finally {
        await this.refresh();
      }
    });
  }

  private async refresh(): Promise<void> {
    const documents = await this.query.exec();
    runInAction(() => this.copy.set(documents.map((document) => document.toJSON() as T)));
    // RxDB only marks a document as removed. `collection.cleanup` would wait on a timer too.
    await this.query.collection.storageInstance.cleanup(0);
  }
}

/** Does nothing where the document has gone. */
export async function patch<T>(collection: RxCollection<T>, id: string, change: Partial<T>) {
  const document = await collection.findOne(id).exec();
  await document?.patch(change);
}
