import { i18n } from "@/constants/i18n";
import { getFieldErrorText } from "@/errors/errorText";
import { joinLabels, truncateText } from "@/utils/labels";
import { PageSection } from "../layout/PageSection";
import { ExpandableRows } from "../list/ExpandableRows";
import { RowLayout } from "../list/RowLayout";
import { AppText } from "../themed/AppText";

const INITIAL_ROW_COUNT = 5;

function describeProblem(problem) {
  const params = {
    column: truncateText(problem.column),
    cell: truncateText(problem.cell),
    cause: getFieldErrorText(problem),
  };
  return i18n.t(problem.cell ? "import.cellProblem" : "import.columnProblem", params);
}

// `describeRow(row)` returns the row's `{ name, detail }`.
function OmittedRows({ title, note, rows, detailColor = "textMuted", describeRow }) {
  function renderRow(row) {
    const { name, detail } = describeRow(row);
    return (
      <RowLayout key={row.number} isCompact accessible>
        <AppText>
          {joinLabels(
            [i18n.t("import.row", { number: String(row.number) }), truncateText(name)],
            ": ",
          )}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={detailColor}>
            {detail}
          </AppText>
        ) : null}
      </RowLayout>
    );
  }
  if (rows.length === 0) return null;
  return (
    <PageSection title={title} note={note}>
      <ExpandableRows rows={rows} initialCount={INITIAL_ROW_COUNT} renderRow={renderRow} />
    </PageSection>
  );
}

// Lists every row that the import will leave out, with the reason.
export function OmittedRowSections({ preview }) {
  return (
    <>
      <OmittedRows
        title={i18n.t("import.problemRows")}
        note={i18n.t("import.problemsNote")}
        rows={preview.problemRows}
        detailColor="danger"
        describeRow={({ name, problems }) => ({
          name,
          detail: problems.map(describeProblem).join("\n"),
        })}
      />
      <OmittedRows
        title={i18n.t("import.presentRows")}
        note={i18n.t("import.presentNote")}
        rows={preview.presentRows}
        describeRow={({ item }) => ({
          name: item.name,
          detail: joinLabels([item.location, item.serialNumber], " · "),
        })}
      />
      <OmittedRows
        title={i18n.t("import.skippedRows")}
        rows={preview.plan.skippedRows}
        describeRow={({ cells, reason }) => ({
          name: joinLabels(cells),
          detail: i18n.t(`import.skipReasons.${reason}`),
        })}
      />
    </>
  );
}
