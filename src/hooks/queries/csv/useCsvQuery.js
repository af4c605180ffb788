import { keepPreviousData } from "@tanstack/react-query";
import { previewImport, readCsvFile } from "@/services/importService";
import { QUERY_KEYS } from "../queryKeys";
import { useProgressQuery, useServiceQuery } from "../useServiceQuery";

export function useCsvFileQuery(path) {
  return useServiceQuery(QUERY_KEYS.csvFile, readCsvFile, [path]);
}

// `table` is the parsed content of the file at `path`.
export function useImportPreviewQuery(path, table, choices) {
  return useProgressQuery(
    [...QUERY_KEYS.importPreview, path, choices],
    (context, jobOptions) => previewImport(context, table, choices, jobOptions),
    { placeholderData: keepPreviousData },
  );
}
