import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { useOverlay } from "@/hooks/useOverlay";
import { useScreenLinks } from "@/hooks/useScreenLinks";
import { getTaskTrigger } from "@/rules/alertPlan";
import { getRelativeDueLabel, getRepeatLabel, joinLabels } from "@/utils/labels";
import { ChipButton } from "../button/ChipButton";
import { PageSection } from "../layout/PageSection";
import { AlertLine } from "../reminder/AlertLine";
import { RowGroup } from "../themed/OutlinedCard";
import { TaskActionSheet } from "./TaskActionSheet";
import { TaskRowLayout } from "./TaskRowLayout";

// The maintenance tasks of one item.
export function TaskSection({ item, tasks }) {
  const { today } = useCalendar();
  const { formatCalendarDate } = useFormatters();
  const { openTaskEdit, openCompletion } = useScreenLinks();
  const menu = useOverlay();

  function getDueText(task) {
    const date = task.nextDueDate && formatCalendarDate(task.nextDueDate);
    const relativeLabel = getRelativeDueLabel(task, today);
    return relativeLabel
      ? joinLabels([relativeLabel, date], " · ")
      : i18n.t("tasks.dueOn", { date });
  }

  return (
    <PageSection
      title={i18n.t("tasks.sectionTitle")}
      action={
        <ChipButton
          icon="plus"
          label={i18n.t("tasks.add")}
          onPress={() => openTaskEdit({ itemId: item.id })}
        />
      }
      note={tasks.length === 0 && i18n.t("tasks.empty")}
    >
      {tasks.length > 0 && (
        <RowGroup>
          {tasks.map((task) => (
            <View key={task.id}>
              <TaskRowLayout
                task={task}
                subtitle={getRepeatLabel(task)}
                dueText={getDueText(task)}
                onPress={openTaskEdit}
                onComplete={openCompletion}
                onShowMenu={menu.openOverlay}
              />
              {task.nextDueDate && (
                <AlertLine item={item} trigger={getTaskTrigger(task)} style={styles.alertLine} />
              )}
            </View>
          ))}
        </RowGroup>
      )}
      <TaskActionSheet overlay={menu} />
    </PageSection>
  );
}

const styles = StyleSheet.create({
  alertLine: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
