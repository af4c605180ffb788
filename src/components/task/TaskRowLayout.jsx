import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { TASK_STATE_COLORS } from "@/constants/palette";
import { MIN_ROW_HEIGHT, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { useCalendar } from "@/contexts/CalendarContext";
import { useRowTextStyle } from "@/hooks/useLargeText";
import { getTaskState } from "@/rules/schedule";
import { joinLabels } from "@/utils/labels";
import { ChipButton } from "../button/ChipButton";
import { GlyphButton } from "../button/GlyphButton";
import { Tappable } from "../button/Tappable";
import { AppText } from "../themed/AppText";

// A task with its "Mark done" and menu buttons. Each handler receives `task`.
export function TaskRowLayout({ task, subtitle, dueText, onPress, onComplete, onShowMenu }) {
  const backgroundColor = usePalette().card;
  const textStyle = useRowTextStyle();
  const state = getTaskState(task, useCalendar().today);
  return (
    <View style={[styles.row, { backgroundColor }]}>
      <Tappable
        aria-label={joinLabels([task.title, subtitle, dueText])}
        onPress={() => onPress(task)}
        style={[styles.text, textStyle]}
      >
        <AppText variant="label">{task.title}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
        <AppText variant="captionStrong" color={TASK_STATE_COLORS[state]}>
          {dueText}
        </AppText>
      </Tappable>
      <View style={styles.actions}>
        <ChipButton
          label={i18n.t("tasks.markDone")}
          accessibilityHint={task.title}
          onPress={() => onComplete(task)}
        />
        <GlyphButton
          icon="dots-horizontal"
          color="textMuted"
          label={i18n.t("tasks.menu", { title: task.title })}
          onPress={() => onShowMenu(task)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  text: {
    minHeight: MIN_ROW_HEIGHT,

    gap: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  actions: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
});
