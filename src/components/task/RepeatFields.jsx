import { useWatch } from "react-hook-form";
import { i18n } from "@/constants/i18n";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { useFormField } from "@/hooks/forms/useFormField";
import { toTaskInput } from "@/hooks/forms/useTaskForm";
import { getMaxIntervalCount, INTERVAL_UNITS } from "@/rules/interval";
import { getAnchorDate, getDeferralStartDate, getNextDueDate } from "@/rules/schedule";
import { getIntervalLabel } from "@/utils/labels";
import { parseIntegerText } from "@/utils/numbers";
import { SegmentedControl } from "../input/SegmentedControl";
import { TextField } from "../input/TextField";
import { PageSection } from "../layout/PageSection";

const UNIT_SEGMENTS = INTERVAL_UNITS.map((unit) => ({
  value: unit,
  label: i18n.t(`taskEdit.units.${unit}`),
}));
const SCHEDULE_SEGMENTS = [
  { value: false, label: i18n.t("taskEdit.fromCompletion") },
  { value: true, label: i18n.t("taskEdit.fixedDates") },
];

// Returns the form's schedule as a sentence that includes the date after the next one.
function useScheduleSentence(storedTask) {
  const values = useWatch();
  const { today } = useCalendar();
  const { formatCalendarDate } = useFormatters();
  const count = parseIntegerText(values.intervalText);
  if (count === null) return i18n.t("taskEdit.noRepeatSentence");
  const isCountValid = count >= 1 && count <= getMaxIntervalCount(values.intervalUnit);
  if (!isCountValid || !values.nextDueDate) return null;

  const input = toTaskInput(values);
  const task = { ...input, anchorDate: getAnchorDate(input, storedTask) };
  const completedOn = getDeferralStartDate(task, today);
  return i18n.t(
    values.isFixedSchedule ? "taskEdit.fixedSentence" : "taskEdit.fromCompletionSentence",
    {
      interval: getIntervalLabel({ count, unit: values.intervalUnit }),
      date: formatCalendarDate(values.isFixedSchedule ? task.nextDueDate : completedOn),
      nextDate: formatCalendarDate(getNextDueDate(task, completedOn)),
    },
  );
}

export function RepeatFields({ storedTask }) {
  const intervalText = useFormField("intervalText");
  const unit = useFormField("intervalUnit");
  const isFixedSchedule = useFormField("isFixedSchedule");
  const sentence = useScheduleSentence(storedTask);
  return (
    <PageSection title={i18n.t("taskEdit.repeat")} note={sentence}>
      <TextField
        name="intervalText"
        label={i18n.t(`taskEdit.intervalIn.${unit.value}`)}
        keyboardType="number-pad"
      />
      <SegmentedControl
        label={i18n.t("taskEdit.unit")}
        options={UNIT_SEGMENTS}
        value={unit.value}
        onChange={unit.setValue}
      />
      {intervalText.value !== "" && (
        <SegmentedControl
          label={i18n.t("taskEdit.counted")}
          options={SCHEDULE_SEGMENTS}
          value={isFixedSchedule.value}
          onChange={isFixedSchedule.setValue}
        />
      )}
    </PageSection>
  );
}
