import { i18n } from "@/constants/i18n";
import { COLUMN_TARGETS, reassignColumn } from "@/formats/import/columnMapping";
import { useOverlay } from "@/hooks/useOverlay";
import { truncateText } from "@/utils/labels";
import { OptionSheet } from "../dialog/OptionSheet";
import { PageSection } from "../layout/PageSection";
import { ActionRow } from "../list/ActionRow";
import { RowGroup } from "../themed/OutlinedCard";

const SAMPLE_ROW_COUNT = 50;
const TARGET_OPTIONS = COLUMN_TARGETS.map((field) => ({
  value: field,
  label: i18n.t(`fields.${field}`),
}));

// Lists the file's columns, each with a sample value and the field that it fills.
export function ColumnMappingSection({ plan, onChoose }) {
  const { headings, fields } = plan;
  const sheet = useOverlay();
  const sampleRows = plan.rows.slice(0, SAMPLE_ROW_COUNT);
  const getSampleCell = (index) => sampleRows.find(({ cells }) => cells[index])?.cells[index] ?? "";

  return (
    <PageSection title={i18n.t("import.columns")} note={i18n.t("import.columnsNote")}>
      <RowGroup>
        {headings.map((heading, index) => (
          <ActionRow
            key={index}
            label={truncateText(heading)}
            description={truncateText(getSampleCell(index))}
            value={i18n.t(`fields.${fields[index]}`)}
            trailingIcon="chevron-down"
            onPress={() => sheet.openOverlay(index)}
          />
        ))}
      </RowGroup>
      <OptionSheet
        overlay={sheet}
        title={headings[sheet.subject]}
        options={TARGET_OPTIONS}
        selectedValues={[fields[sheet.subject]]}
        onSelect={(field) => onChoose({ fields: reassignColumn(fields, sheet.subject, field) })}
      />
    </PageSection>
  );
}
