import { i18n } from "@/constants/i18n";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormatters } from "@/contexts/ServicesContext";
import {
  usePostponeByDaysMutation,
  useSkipTaskMutation,
} from "@/hooks/queries/task/useTaskMutation";
import { useScreenLinks } from "@/hooks/useScreenLinks";
import { addCalendarDays } from "@/rules/calendar";
import { getDeferralStartDate, getNextDueDate, isRepeatingTask } from "@/rules/schedule";
import { ActionSheet } from "../dialog/ActionSheet";

const POSTPONEMENTS = [
  { dayCount: 1, icon: "calendar-arrow-right", labelKey: "postpone.byDay" },
  { dayCount: 7, icon: "calendar-week-outline", labelKey: "postpone.byWeek" },
];

// The less frequent actions on the task that is the overlay's `subject`.
export function TaskActionSheet({ overlay }) {
  const { today } = useCalendar();
  const { formatCalendarDate } = useFormatters();
  const { openTaskEdit, openPostponement } = useScreenLinks();
  const postponeMutation = usePostponeByDaysMutation();
  const skipMutation = useSkipTaskMutation();
  const task = overlay.subject;
  if (!task) return null;

  const startDate = getDeferralStartDate(task, today);
  const deferralActions = [
    ...POSTPONEMENTS.map(({ dayCount, icon, labelKey }) => ({
      icon,
      label: i18n.t(labelKey),
      description: formatCalendarDate(addCalendarDays(startDate, dayCount)),
      onPress: () => postponeMutation.mutate({ taskId: task.id, dayCount }),
    })),
    {
      icon: "calendar-edit",
      label: i18n.t("postpone.toDate"),
      onPress: () => openPostponement(task),
    },
    isRepeatingTask(task) && {
      icon: "skip-next-outline",
      label: i18n.t("postpone.skip"),
      description: formatCalendarDate(getNextDueDate(task, startDate)),
      onPress: () => skipMutation.mutate(task.id),
    },
  ];
  const editAction = {
    icon: "pencil-outline",
    label: i18n.t("taskEdit.editTitle"),
    onPress: () => openTaskEdit(task),
  };
  const actions = task.nextDueDate ? [...deferralActions, editAction] : [editAction];
  return <ActionSheet overlay={overlay} title={task.title} actions={actions} />;
}
