import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MemberRecords} from './memberRecords';
import {createSerialQueue, type RunSerially} from './serialQueue';
import {getUploadKey, type Upload, uploadSchema} from './uploads';

const RECORD_PREFIX = 'upload:';

const queueItemSchema = z.object({
  key: z.string(),
  /** Orders the queue, and identifies this version of `key`. */
  sequenceNumber: z.int(),
  upload: uploadSchema,
  /** The reason for which the server refused the item. It is parked while this is set. */
  refusalMessage: z.string().nullable(),
});

export type QueueItem = z.infer<typeof queueItemSchema>;

/** One member's unsent writes, one record for each. */
export interface UploadQueue {
  /** Oldest first. */
  items: StoreApi<QueueItem[]>;
  /** Resolves to false, and changes nothing, when `upload` could not be stored. */
  addUpload(upload: Upload): Promise<boolean>;
  /** Does nothing if a later version has replaced `item`. */
  removeItem(item: QueueItem): Promise<void>;
  /** Parks `item`, or resumes it when `refusalMessage` is null. Does nothing if a later version has replaced it. */
  setRefusal(item: QueueItem, refusalMessage: string | null): Promise<void>;
  /** Keeps two senders from uploading concurrently. */
  runWithSendLock: RunSerially;
}

export const openUploadQueue = async (
  records: MemberRecords,
): Promise<UploadQueue> => {
  const storedItems = await records.listRecords(RECORD_PREFIX, queueItemSchema);
  storedItems.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  const items = createStore(() => storedItems);
  const runSerially = createSerialQueue();
  let lastSequenceNumber = storedItems.at(-1)?.sequenceNumber ?? 0;

  const isCurrent = ({sequenceNumber}: QueueItem): boolean =>
    items.getState().some(item => item.sequenceNumber === sequenceNumber);
  const listOtherItems = ({key}: QueueItem): QueueItem[] =>
    items.getState().filter(item => item.key !== key);

  return {
    items,
    runWithSendLock: createSerialQueue(),
    addUpload: upload =>
      runSerially(async () => {
        lastSequenceNumber += 1;
        const item = {
          key: getUploadKey(upload),
          sequenceNumber: lastSequenceNumber,
          upload,
          refusalMessage: null,
        };
        const isStored = await records.writeRecord(
          RECORD_PREFIX + item.key,
          item,
        );
        if (isStored) {
          items.setState([...listOtherItems(item), item], true);
        }
        return isStored;
      }),
    removeItem: item =>
      runSerially(async () => {
        if (isCurrent(item)) {
          await records.removeRecord(RECORD_PREFIX + item.key);
          items.setState(listOtherItems(item), true);
        }
      }),
    setRefusal: (item, refusalMessage) =>
      runSerially(async () => {
        if (isCurrent(item)) {
          const updatedItem = {...item, refusalMessage};
          await records.writeRecord(RECORD_PREFIX + item.key, updatedItem);
          items.setState(
            items
              .getState()
              .map(other => (other.key === item.key ? updatedItem : other)),
            true,
          );
        }
      }),
  };
};
