// Screens are required on first use, so import, archive and report code does not run at launch.

export const TAB_ROUTES = {
  Items: {
    titleKey: "tabs.items",
    icon: "home-variant-outline",
    getComponent: () => require("@/screens/items/ItemsScreen").ItemsScreen,
  },
  Due: {
    titleKey: "tabs.due",
    icon: "calendar-clock-outline",
    getComponent: () => require("@/screens/due/DueScreen").DueScreen,
  },
  Search: {
    titleKey: "tabs.search",
    icon: "magnify",
    getComponent: () => require("@/screens/search/SearchScreen").SearchScreen,
  },
  Settings: {
    titleKey: "tabs.settings",
    icon: "cog-outline",
    getComponent: () => require("@/screens/settings/SettingsTabScreen").SettingsTabScreen,
  },
};

// Pushed screens use the native header.
export const PUSHED_ROUTES = {
  ItemDetail: {
    titleKey: "itemDetail.title",
    getComponent: () => require("@/screens/items/ItemDetailScreen").ItemDetailScreen,
  },
  Categories: {
    titleKey: "categories.title",
    getComponent: () => require("@/screens/settings/CategoriesScreen").CategoriesScreen,
  },
  Appearance: {
    titleKey: "appearance.title",
    getComponent: () => require("@/screens/settings/AppearanceScreen").AppearanceScreen,
  },
  HomeInventory: {
    titleKey: "inventory.title",
    getComponent: () => require("@/screens/settings/HomeInventoryScreen").HomeInventoryScreen,
  },
};

// Modal screens draw their header with ModalPage.
export const MODAL_ROUTES = {
  ItemEdit: () => require("@/screens/items/ItemEditScreen").ItemEditScreen,
  TaskEdit: () => require("@/screens/tasks/TaskEditScreen").TaskEditScreen,
  CompleteTask: () => require("@/screens/tasks/CompleteTaskScreen").CompleteTaskScreen,
  PostponeTask: () => require("@/screens/tasks/PostponeTaskScreen").PostponeTaskScreen,
  RecordEdit: () => require("@/screens/tasks/RecordEditScreen").RecordEditScreen,
  CategoryEdit: () => require("@/screens/settings/CategoryEditScreen").CategoryEditScreen,
  WarrantyLeadTime: () =>
    require("@/screens/settings/WarrantyLeadTimeScreen").WarrantyLeadTimeScreen,
  DeleteAllData: () => require("@/screens/settings/DeleteAllDataScreen").DeleteAllDataScreen,
  Restore: () => require("@/screens/transfer/RestoreScreen").RestoreScreen,
  Import: () => require("@/screens/transfer/ImportScreen").ImportScreen,
  PermissionExplainer: () =>
    require("@/screens/reminders/PermissionExplainerScreen").PermissionExplainerScreen,
  BarcodeScanner: () => require("@/screens/scanner/BarcodeScannerScreen").BarcodeScannerScreen,
  AttachmentViewer: () =>
    require("@/screens/attachments/AttachmentViewerScreen").AttachmentViewerScreen,
};

// iOS presents a screen modally if it is a modal route, or if it was pushed on top of one.
export function isPresentedModally(stackState, route) {
  const routeIndex = stackState.routes.findIndex(({ key }) => key === route.key);
  const lowerRoutes =
    routeIndex === -1 ? stackState.routes : stackState.routes.slice(0, routeIndex);
  return [...lowerRoutes, route].some(({ name }) => name in MODAL_ROUTES);
}
