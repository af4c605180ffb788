import { getRecord } from "@/services/recordService";
import { QUERY_KEYS } from "../queryKeys";
import { useSnapshotQuery } from "../useServiceQuery";

export function useRecordSnapshotQuery(recordId) {
  return useSnapshotQuery(QUERY_KEYS.recordSnapshot, getRecord, [recordId], {
    enabled: Boolean(recordId),
  });
}
