import { getTaskDetail } from "@/services/taskService";
import { QUERY_KEYS } from "../queryKeys";
import { useSnapshotQuery } from "../useServiceQuery";

export function useTaskSnapshotQuery({ itemId, taskId }) {
  return useSnapshotQuery(QUERY_KEYS.taskSnapshot, getTaskDetail, [{ itemId, taskId }]);
}
