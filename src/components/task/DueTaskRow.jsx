import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { ICON_SIZE, RADIUS } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { useCalendar } from "@/contexts/CalendarContext";
import { getRelativeDueLabel, joinLabels } from "@/utils/labels";
import { CardSegment } from "../list/CardSegment";
import { memoizeRow } from "../list/memoizeRow";
import { AppIcon } from "../themed/AppIcon";
import { TaskRowLayout } from "./TaskRowLayout";

// A task on the Due tab. A swipe in either direction calls `onComplete`.
export const DueTaskRow = memoizeRow(function DueTaskRow({
  task,
  isFirst,
  isLast,
  onOpenItem,
  onComplete,
  onShowMenu,
}) {
  const palette = usePalette();
  const { today } = useCalendar();
  const swipeableRef = useRef(null);
  const isSwipingRef = useRef(false);

  // FlashList recycles the row for other tasks, which must not inherit its swipe offset.
  useEffect(() => {
    if (isSwipingRef.current) swipeableRef.current.reset();
    isSwipingRef.current = false;
  }, [task.id]);

  function completeAfterSwipe() {
    swipeableRef.current.close();
    onComplete(task);
  }

  // The release that ends a swipe is not a tap.
  function handlePress() {
    if (!isSwipingRef.current) onOpenItem(task.itemId);
  }

  const renderSwipeAction = () => (
    <View style={[styles.swipeAction, { backgroundColor: palette.success }]}>
      <AppIcon name="check" color="textOnFill" size={ICON_SIZE.large} />
    </View>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        containerStyle={[isFirst && styles.first, isLast && styles.last]}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={renderSwipeAction}
        renderRightActions={renderSwipeAction}
        onSwipeableOpenStartDrag={() => {
          isSwipingRef.current = true;
        }}
        onSwipeableWillOpen={completeAfterSwipe}
        onSwipeableClose={() => {
          isSwipingRef.current = false;
        }}
      >
        <TaskRowLayout
          task={task}
          subtitle={joinLabels([task.itemName, task.location], " · ")}
          dueText={getRelativeDueLabel(task, today)}
          onPress={handlePress}
          onComplete={onComplete}
          onShowMenu={onShowMenu}
        />
      </ReanimatedSwipeable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  // iOS draws the card's outline behind its children, so the opaque row is clipped inside the corners.
  first: { borderTopLeftRadius: RADIUS.card - 1, borderTopRightRadius: RADIUS.card - 1 },
  last: { borderBottomLeftRadius: RADIUS.card - 1, borderBottomRightRadius: RADIUS.card - 1 },
  swipeAction: { width: 96, alignItems: "center", justifyContent: "center" },
});
