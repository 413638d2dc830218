import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MemberRecords} from '../memberRecords';
import {getUploadKey, uploadSchema} from '../uploads';

const RECORD_PREFIX = 'workoutReceipt:';

const receiptSchema = z.object({
  upload: uploadSchema,
  /** The server's revision after the write. An exercise has none. */
  revision: z.int().nullable(),
});

/** An acknowledged upload, kept until the persisted query cache includes it. */
export type Receipt = z.infer<typeof receiptSchema>;

export interface ReceiptStore {
  items: StoreApi<Receipt[]>;
  addReceipt(receipt: Receipt): Promise<void>;
  removeReceipts(receipts: Receipt[]): Promise<void>;
}

const getRecordName = ({upload}: Receipt): string =>
  RECORD_PREFIX + getUploadKey(upload);

export const openReceiptStore = async (
  records: MemberRecords,
): Promise<ReceiptStore> => {
  const storedReceipts = await records.listRecords(
    RECORD_PREFIX,
    receiptSchema,
  );
  const items = createStore(() => storedReceipts);
  return {
    items,
    addReceipt: async receipt => {
      const recordName = getRecordName(receipt);
      await records.writeRecord(recordName, receipt);
      items.setState(
        [
          ...items
            .getState()
            .filter(item => getRecordName(item) !== recordName),
          receipt,
        ],
        true,
      );
    },
    removeReceipts: async receipts => {
      items.setState(
        items.getState().filter(item => !receipts.includes(item)),
        true,
      );
      await Promise.all(
        receipts.map(receipt => records.removeRecord(getRecordName(receipt))),
      );
    },
  };
};
