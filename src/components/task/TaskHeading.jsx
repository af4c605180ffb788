import { View } from "react-native";
import { AppText } from "../themed/AppText";

// Names the task that a form acts on.
export function TaskHeading({ task, item }) {
  return (
    <View accessible>
      <AppText variant="title">{task.title}</AppText>
      <AppText color="textMuted">{item.name}</AppText>
    </View>
  );
}
