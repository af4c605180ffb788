// Installs crypto.getRandomValues, which uuid needs on Hermes. It must be the first import.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "@/App";
import { createDevice } from "@/device";

preventAutoHideAsync();
const device = createDevice();

registerRootComponent(function Root() {
  return <App device={device} />;
});
