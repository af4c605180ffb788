import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useDevice } from "@/contexts/DeviceContext";
import { MODAL_ROUTES } from "./routes";

function openAlertTarget(navigation, itemId) {
  const { routes } = navigation.getRootState();
  if (itemId === null) {
    // The overflow alert has no item. It leads to Due, unless that would close an open form.
    const isModalOpen = routes.some(({ name }) => name in MODAL_ROUTES);
    if (!isModalOpen) navigation.dispatch(StackActions.popTo("Tabs", { screen: "Due" }));
    return;
  }
  const { name, params } = routes.at(-1);
  const isAlreadyOpen = name === "ItemDetail" && params.itemId === itemId;
  // Pushing keeps the screens underneath, including an open form.
  if (!isAlreadyOpen) navigation.dispatch(StackActions.push("ItemDetail", { itemId }));
}

// Opens the item of each tapped alert, once the navigator is ready.
export function useAlertNavigation(navigationRef, isReady) {
  const { reminders } = useDevice();
  useEffect(() => {
    if (!isReady) return undefined;
    return reminders.onOpen((itemId) => openAlertTarget(navigationRef, itemId));
  }, [reminders, navigationRef, isReady]);
}
